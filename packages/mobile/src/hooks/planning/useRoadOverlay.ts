import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useCoverage } from '../../context/CoverageContext';
import { useServices } from '../../context/ServicesContext';
import type { Bounds, OverlayRoad } from '../../domain/apiTypes';
import { useDrivingProfile } from '../useDrivingProfile';
import { useLatestResult } from './useLatestResult';

const DEBOUNCE_MS = 150;
/** In a larger viewport the streets of a town merge into one blot. */
const MAX_SPAN_DEG = 0.12;
const NO_ROADS: OverlayRoad[] = [];

export type OverlayStatus =
  'shown' | 'offline' | 'zoomedOut' | 'uncovered' | 'failed';

interface RoadOverlay {
  status: OverlayStatus;
  roads: OverlayRoad[];
}

function isTooLarge({ west, south, east, north }: Bounds): boolean {
  return Math.max(Math.abs(east - west), north - south) > MAX_SPAN_DEG;
}

/** The roads in `viewport`, scored for the active vehicle and preferences. */
export function useRoadOverlay(viewport: Bounds | null): RoadOverlay {
  const { coverageSource } = useServices();
  const profile = useDrivingProfile();
  const { modelVersion } = useCoverage();
  const isOnline = useIsOnline();
  const isZoomedOut = viewport !== null && isTooLarge(viewport);
  const { value, isCurrent } = useLatestResult({
    request: useMemo(
      () => ({ viewport, profile, modelVersion, isOnline }),
      [viewport, profile, modelVersion, isOnline]
    ),
    load: async () =>
      viewport && {
        profile,
        roads: await coverageSource.getRoads(viewport, profile),
      },
    isEnabled: useIsFocused() && isOnline && viewport !== null && !isZoomedOut,
    debounceMs: DEBOUNCE_MS,
  });

  if (!isOnline || isZoomedOut) {
    return { status: isOnline ? 'zoomedOut' : 'offline', roads: NO_ROADS };
  }
  // The previous viewport's roads stay while loading. Another vehicle's do not.
  const roads = value?.profile === profile ? value.roads : NO_ROADS;
  if (isCurrent && roads.length === 0) {
    return { status: value ? 'uncovered' : 'failed', roads };
  }
  return { status: value?.roads.length === 0 ? 'uncovered' : 'shown', roads };
}
