import { useMemo } from 'react';

import type { DrivingProfile } from '../services/services';
import { useActiveVehicle } from './useActiveVehicle';
import { usePreferences } from './usePreferences';

/**
 * What the server needs to plan and score: never the vehicle's name or id.
 * The object's identity changes only with a dimension or a preference.
 */
export function useDrivingProfile(): DrivingProfile {
  const { widthMirrorsM, heightM, weightT, turningCircleM } =
    useActiveVehicle();
  const { preferences } = usePreferences();
  return useMemo(
    () => ({
      vehicle: { widthMirrorsM, heightM, weightT, turningCircleM },
      preferences,
    }),
    [widthMirrorsM, heightM, weightT, turningCircleM, preferences]
  );
}
