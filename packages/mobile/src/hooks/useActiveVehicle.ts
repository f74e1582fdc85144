import type { Vehicle } from '../domain/vehicles/vehicle';
import { useVehicles } from './useVehicles';

/** For the screens after Vehicle setup, where a vehicle is always active. */
export function useActiveVehicle(): Vehicle {
  const { activeVehicle } = useVehicles();
  if (activeVehicle === null) {
    throw new Error('useActiveVehicle requires a saved vehicle');
  }
  return activeVehicle;
}
