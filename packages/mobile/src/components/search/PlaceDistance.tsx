import type { ReactNode } from 'react';

import { useLocation } from '../../context/LocationContext';
import { getDistanceM, toLngLat } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';

/** Coarse enough that GPS noise rarely changes the text. */
const DISTANCE_STEP_M = 50;

/** The straight-line distance from the current location, if there is one. */
export function PlaceDistance({ place }: { place: Place }): ReactNode {
  const { fix } = useLocation();
  const { formatDistance } = useFormatters();
  if (!fix) {
    return null;
  }
  const distanceM = getDistanceM(toLngLat(fix), toLngLat(place));
  return (
    <AppText variant="footnote" color="textSecondary">
      {formatDistance(
        Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M
      )}
    </AppText>
  );
}
