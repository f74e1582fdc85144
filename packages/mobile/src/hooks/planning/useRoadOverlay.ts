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

export type OverlayStatus =
  'shown' | 'offline' | 'zoomedOut' | 'uncovered' | 'failed';

interface RoadOverlay {
  status: OverlayStatus;
  /** The roads to draw, with the viewport that they were loaded for. */
  content: { roads: OverlayRoad[]; bounds: Bounds } | null;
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
        bounds: viewport,
        roads: await coverageSource.getRoads(viewport, profile),
      },
    isEnabled: useIsFocused() && isOnline && viewport !== null && !isZoomedOut,
    debounceMs: DEBOUNCE_MS,
  });

  if (!isOnline || isZoomedOut) {
    return { status: isOnline ? 'zoomedOut' : 'offline', content: null };
  }
  // The previous viewport's roads stay while loading. Another vehicle's do not.
  const content = value?.profile === profile ? value : null;
  if (isCurrent && !content) {
    return { status: 'failed', content };
  }
  return {
    status: content?.roads.length === 0 ? 'uncovered' : 'shown',
    content,
  };
}
