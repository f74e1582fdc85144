import type { VehicleDimensions } from '../apiTypes';
import {
  DIMENSION_RANGES,
  DIMENSIONS,
  haveSameDimensions,
  type Vehicle,
  type VehicleSource,
} from './vehicle';

export type BodyType =
  | 'cityCar'
  | 'hatchback'
  | 'estate'
  | 'suv'
  | 'pickup'
  | 'van'
  | 'campervan'
  | 'motorhome';

export interface VehiclePreset {
  id: BodyType | 'bmwX7';
  bodyType: BodyType;
  source: Exclude<VehicleSource, 'custom'>;
  /** The weight is fully loaded. */
  dimensions: VehicleDimensions;
}

/** BMW X7 xDrive40i, from "Technical data" in the owner's manual. */
export const MANUFACTURER_PRESET: VehiclePreset = {
  id: 'bmwX7',
  bodyType: 'suv',
  source: 'manufacturer',
  dimensions: {
    widthMirrorsM: 2.218,
    heightM: 1.835,
    weightT: 3.215,
    turningCircleM: 13,
  },
};

type PresetRow = [
  bodyType: BodyType,
  widthMirrorsM: number,
  heightM: number,
  weightT: number,
  turningCircleM: number,
];

const APPROXIMATE_ROWS: PresetRow[] = [
  ['cityCar', 1.9, 1.5, 1.4, 9.5],
  ['hatchback', 2.0, 1.5, 1.8, 10.8],
  ['estate', 2.1, 1.5, 2.1, 11.4],
  ['suv', 2.2, 1.8, 2.7, 12.0],
  ['pickup', 2.2, 1.9, 3.2, 12.8],
  ['van', 2.3, 2.3, 3.2, 13.0],
  ['campervan', 2.5, 2.7, 3.5, 14.0],
  ['motorhome', 2.7, 3.1, 3.5, 14.5],
];

export const APPROXIMATE_PRESETS: VehiclePreset[] = APPROXIMATE_ROWS.map(
  ([bodyType, widthMirrorsM, heightM, weightT, turningCircleM]) => ({
    id: bodyType,
    bodyType,
    source: 'approximate',
    dimensions: { widthMirrorsM, heightM, weightT, turningCircleM },
  })
);

export const PRESETS = [MANUFACTURER_PRESET, ...APPROXIMATE_PRESETS];

export function findUnsavedPresets(vehicles: Vehicle[]): VehiclePreset[] {
  return PRESETS.filter(
    ({ source, dimensions }) =>
      !vehicles.some(
        vehicle =>
          vehicle.source === source && haveSameDimensions(vehicle, dimensions)
      )
  );
}

/** Returns the body type of the preset that is closest in size. */
export function getBodyType(dimensions: VehicleDimensions): BodyType {
  return PRESETS.reduce((closest, preset) =>
    getSizeDifference(preset.dimensions, dimensions) <
    getSizeDifference(closest.dimensions, dimensions)
      ? preset
      : closest
  ).bodyType;
}

function getSizeDifference(
  first: VehicleDimensions,
  second: VehicleDimensions
): number {
  const differences = DIMENSIONS.map(dimension => {
    const { min, max } = DIMENSION_RANGES[dimension];
    return (first[dimension] - second[dimension]) / (max - min);
  });
  return Math.hypot(...differences);
}
