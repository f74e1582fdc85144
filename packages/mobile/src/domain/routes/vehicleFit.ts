import type { VehicleDimensions } from '../apiTypes';

/** True if a route planned for `plannedVehicle` also fits `vehicle`. */
export function isNoLargerThan(
  vehicle: VehicleDimensions,
  plannedVehicle: VehicleDimensions
): boolean {
  return (
    vehicle.widthMirrorsM <= plannedVehicle.widthMirrorsM &&
    vehicle.heightM <= plannedVehicle.heightM &&
    vehicle.weightT <= plannedVehicle.weightT &&
    vehicle.turningCircleM <= plannedVehicle.turningCircleM
  );
}
