import {
  findUnsavedPresets,
  getBodyType,
  MANUFACTURER_PRESET,
  PRESETS,
} from '../../../src/domain/vehicles/presets';
import { zVehicleDimensions } from '../../../src/services/api/generated/zod.gen';
import { buildVehicle } from '../../support/storedRecords';

describe.each(PRESETS)('preset $id', ({ dimensions, bodyType }) => {
  it('has dimensions that the API accepts', () => {
    expect(zVehicleDimensions.parse(dimensions)).toEqual(dimensions);
  });

  it('maps to its own body type', () => {
    expect(getBodyType(dimensions)).toBe(bodyType);
  });
});

it('gives a custom vehicle the body type of the closest preset', () => {
  expect(getBodyType(buildVehicle({ widthMirrorsM: 2.8, heightM: 3.4 }))).toBe(
    'motorhome'
  );
});

it('omits a saved preset from the unsaved presets', () => {
  const vehicle = buildVehicle({
    ...MANUFACTURER_PRESET.dimensions,
    source: 'manufacturer',
  });

  expect(findUnsavedPresets([vehicle])).toEqual(PRESETS.slice(1));
});
