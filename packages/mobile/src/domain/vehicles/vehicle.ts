import { z } from 'zod';

import type { VehicleDimensions } from '../apiTypes';

export type Dimension = keyof VehicleDimensions;

export const DIMENSIONS: Dimension[] = [
  'widthMirrorsM',
  'heightM',
  'weightT',
  'turningCircleM',
];

export const DIMENSION_RANGES: Record<
  Dimension,
  { min: number; max: number; unit: 'm' | 't' }
> = {
  widthMirrorsM: { min: 1.4, max: 3, unit: 'm' },
  heightM: { min: 1.2, max: 4, unit: 'm' },
  weightT: { min: 0.5, max: 12, unit: 't' },
  turningCircleM: { min: 8, max: 25, unit: 'm' },
};

function createRangeSchema(dimension: Dimension): z.ZodNumber {
  const { min, max } = DIMENSION_RANGES[dimension];
  return z.number().min(min).max(max);
}

export const vehicleSchema = z.object({
  id: z.string(),
  name: z.string(),
  widthMirrorsM: createRangeSchema('widthMirrorsM'),
  heightM: createRangeSchema('heightM'),
  weightT: createRangeSchema('weightT'),
  turningCircleM: createRangeSchema('turningCircleM'),
  source: z.enum(['manufacturer', 'approximate', 'custom']),
  isActive: z.boolean(),
  createdAt: z.string(),
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleSource = Vehicle['source'];

/** The part of a vehicle that the user edits. */
export type VehicleDetails = VehicleDimensions & Pick<Vehicle, 'name'>;

export function haveSameDimensions(
  first: VehicleDimensions,
  second: VehicleDimensions
): boolean {
  return DIMENSIONS.every(dimension => first[dimension] === second[dimension]);
}
