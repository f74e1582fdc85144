import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useCoverage } from '../../../context/CoverageContext';
import { useLocation } from '../../../context/LocationContext';
import type { Bounds, RouteKind } from '../../../domain/apiTypes';
import {
  locateEndpoint,
  type TripEndpoints,
} from '../../../domain/tripEndpoints';
import type { Comparison } from '../../../hooks/planning/useComparison';
import { SICILY_BOUNDS } from '../../../hooks/planning/useHomeCamera';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/useTheme';
import { AppMap } from '../../map/AppMap';
import { PIN_SIZE } from '../../map/MapPin';
import { getCameraBounds, getFocusedPoints } from './comparisonBounds';
import { buildCallouts } from './comparisonCallouts';
import { buildComparisonLines } from './comparisonLines';
import { buildCoverageAreas, buildCoverageLabels } from './coverageOverlay';
import { buildEndpointMarkers, buildTripMarkers } from './tripMarkers';

/** Between the routes and the edges of the uncovered part of the map. */
const MARGIN = { top: PIN_SIZE.height + 4, right: 28, bottom: 20, left: 28 };
const MIN_FITTED_HEIGHT = 60;

interface ComparisonMapProps {
  endpoints: TripEndpoints;
  comparison: Comparison | null;
  /** The heights that the header and the sheet cover. */
  top: number;
  bottom: number;
  onSelect: (kind: RouteKind) => void;
}

/** Keeps its identity, and so the user's own view, while the bounds are equal. */
function useBoundsCamera({ west, south, east, north }: Bounds): {
  kind: 'bounds';
  bounds: Bounds;
} {
  return useMemo(
    () => ({ kind: 'bounds', bounds: { west, south, east, north } }),
    [west, south, east, north]
  );
}

export function ComparisonMap({
  endpoints,
  comparison,
  top,
  bottom,
  onSelect,
}: ComparisonMapProps): ReactElement {
  const { t } = useTranslation('comparison');
  const formatters = useFormatters();
  const theme = useTheme();
  const coverage = useCoverage();
  const { fix } = useLocation();
  const frame = useSafeAreaFrame();
  const { width } = frame;
  const height = Math.max(
    frame.height - top - bottom,
    MARGIN.top + MIN_FITTED_HEIGHT + MARGIN.bottom
  );

  const endpointMarkers = buildEndpointMarkers(
    locateEndpoint(endpoints.origin, fix),
    locateEndpoint(endpoints.destination, fix)
  );
  const endpointBounds =
    endpointMarkers.length > 0
      ? getCameraBounds(endpointMarkers.map(marker => marker.coordinate))
      : SICILY_BOUNDS;
  const focusedBounds = useMemo(
    () => comparison && getCameraBounds(getFocusedPoints(comparison)),
    [comparison]
  );
  const camera = useBoundsCamera(focusedBounds ?? endpointBounds);

  const showsCoverage =
    comparison?.selected.route.score.confidence === 'low' &&
    comparison.trip.plan.isScorerAvailable;
  const areas = useMemo(
    () => (showsCoverage ? buildCoverageAreas(coverage.areas, theme) : []),
    [showsCoverage, coverage.areas, theme]
  );
  const lines = useMemo(
    () => (comparison ? buildComparisonLines(comparison, theme) : []),
    [comparison, theme]
  );
  const routeMarkers = useMemo(() => {
    if (!comparison) {
      return null;
    }
    const { bounds } = camera;
    const obstacles = [
      ...buildCoverageLabels(areas, bounds, t('detailedData')),
      ...buildTripMarkers(comparison),
    ];
    const scene = {
      obstacles,
      bounds,
      viewportSize: { width, height },
      margin: MARGIN,
    };
    return [
      ...obstacles,
      ...buildCallouts(comparison, scene, { ...formatters, t, onSelect }),
    ];
  }, [comparison, camera, areas, width, height, formatters, t, onSelect]);

  return (
    <AppMap
      camera={camera}
      padding={{
        ...MARGIN,
        top: top + MARGIN.top,
        bottom: frame.height - top - height + MARGIN.bottom,
      }}
      lines={lines}
      areas={areas}
      markers={routeMarkers ?? endpointMarkers}
    />
  );
}
