import type { VehicleDimensions } from '../apiTypes';
import { DIMENSIONS } from '../vehicles/vehicle';

const FIELD_BY_DIMENSION = {
  width: 'widthMirrorsM',
  height: 'heightM',
  weight: 'weightT',
} as const;

export type LimitedDimension = keyof typeof FIELD_BY_DIMENSION;

/** True if a route planned for `plannedVehicle` also fits `vehicle`. */
export function isNoLargerThan(
  vehicle: VehicleDimensions,
  plannedVehicle: VehicleDimensions
): boolean {
  return DIMENSIONS.every(field => vehicle[field] <= plannedVehicle[field]);
}

export function isLimitedDimension(kind: string): kind is LimitedDimension {
  return kind in FIELD_BY_DIMENSION;
}

/** In metres, or tonnes for `weight`. */
export function getVehicleSize(
  vehicle: VehicleDimensions,
  dimension: LimitedDimension
): number {
  return vehicle[FIELD_BY_DIMENSION[dimension]];
}
