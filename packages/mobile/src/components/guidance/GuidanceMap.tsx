import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '../../domain/clamp';
import { getDriveStatus } from '../../domain/guidance/driveStatus';
import type { Itinerary } from '../../domain/guidance/itinerary';
import type { GuidanceCamera } from '../../hooks/guidance/useGuidanceCamera';
import type { DriveSnapshot } from '../../services/guidance/guidanceController';
import type { MapLine, MapPadding } from '../../services/mapView';
import { useTheme } from '../../theme/useTheme';
import { AppMap } from '../map/AppMap';
import { PIN_SIZE } from '../map/MapPin';
import {
  buildInactiveLines,
  buildRouteLines,
  buildWalkLine,
} from '../map/routeLines';
import {
  buildEndMarkers,
  buildRouteCallout,
  buildStreetCallout,
  buildVehicleMarker,
} from './guidanceMarkers';

/** The interval between fixes, so that the camera never stands still. */
const CAMERA_DURATION_MS = 1000;
// The vehicle's distance above the panel shrinks to keep it below the header.
const MAX_VEHICLE_OFFSET = 125;
const MIN_VEHICLE_OFFSET = 36;
const HEADER_CLEARANCE = 320;
const ARRIVAL_MARGIN = 24;

interface GuidanceMapProps {
  drive: DriveSnapshot;
  guidanceCamera: GuidanceCamera;
  panelHeight: number;
}

export function GuidanceMap({
  drive,
  guidanceCamera,
  panelHeight,
}: GuidanceMapProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { guidance, itinerary } = drive;
  const status = getDriveStatus(drive);
  const lines = useRouteLines(itinerary, status === 'rerouting');
  const padding = useMapPadding(panelHeight, guidance.hasArrived);
  const markers = [
    ...buildEndMarkers(itinerary),
    status === 'following' ? buildStreetCallout(guidance) : null,
    status === 'rerouting'
      ? buildRouteCallout(guidance, t('previousRoute'))
      : null,
    buildVehicleMarker(drive, guidanceCamera.isFollowing),
  ];
  return (
    <AppMap
      camera={guidanceCamera.camera}
      cameraDurationMs={CAMERA_DURATION_MS}
      padding={padding}
      lines={lines}
      markers={markers.filter(marker => marker !== null)}
      onUserPan={guidanceCamera.stopFollowing}
    />
  );
}

/** Depends on no fix, so that the map does not redraw the polylines for one. */
function useRouteLines(
  { route, arrivalPoint }: Itinerary,
  isSuperseded: boolean
): MapLine[] {
  const theme = useTheme();
  return useMemo(() => {
    if (isSuperseded) {
      return buildInactiveLines(
        'previous',
        route.candidate.geometry,
        'guidance',
        theme
      );
    }
    const lines = buildRouteLines(route, 'guidance', theme);
    const walkGeometry = arrivalPoint?.walkGeometry;
    return walkGeometry
      ? [...lines, buildWalkLine(walkGeometry, theme)]
      : lines;
  }, [route, arrivalPoint, isSuperseded, theme]);
}

/** While driving, the padded area is a band whose centre is the vehicle. */
function useMapPadding(panelHeight: number, hasArrived: boolean): MapPadding {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (hasArrived) {
    return {
      top: insets.top + ARRIVAL_MARGIN + PIN_SIZE.height,
      right: ARRIVAL_MARGIN,
      bottom: panelHeight + ARRIVAL_MARGIN,
      left: ARRIVAL_MARGIN,
    };
  }
  const panelTop = height - panelHeight;
  const offset = clamp(
    panelTop - HEADER_CLEARANCE,
    MIN_VEHICLE_OFFSET,
    MAX_VEHICLE_OFFSET
  );
  const top = Math.max(0, panelTop - 2 * offset);
  return { top, right: 0, bottom: panelHeight, left: 0 };
}
