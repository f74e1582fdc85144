import { reduceVehicles } from '../../../src/domain/vehicles/vehiclesReducer';
import { buildVehicle } from '../../support/storedRecords';

const van = buildVehicle({ id: 'van', source: 'approximate' });
const car = buildVehicle({ id: 'car', isActive: false });

describe('reduceVehicles', () => {
  it('makes an added vehicle the only active one', () => {
    expect(
      reduceVehicles([van], { type: 'added', vehicle: car })
    ).toMatchObject([{ isActive: false }, { id: 'car', isActive: true }]);
  });

  it('deactivates the previous vehicle when another is activated', () => {
    expect(
      reduceVehicles([van, car], { type: 'activated', id: 'car' })
    ).toMatchObject([{ isActive: false }, { isActive: true }]);
  });

  it('activates a remaining vehicle when the active one is deleted', () => {
    expect(
      reduceVehicles([van, car], { type: 'deleted', id: 'van' })
    ).toMatchObject([{ id: 'car', isActive: true }]);
  });

  it('does not delete the last vehicle', () => {
    expect(reduceVehicles([van], { type: 'deleted', id: 'van' })).toEqual([
      van,
    ]);
  });

  it('makes a preset custom when a dimension changes', () => {
    const details = { ...van, weightT: 3.4 };

    expect(
      reduceVehicles([van], { type: 'edited', id: 'van', details })
    ).toMatchObject([{ weightT: 3.4, source: 'custom' }]);
  });

  it('keeps the source of a preset when only the name changes', () => {
    const details = { ...van, name: 'Work van' };

    expect(
      reduceVehicles([van], { type: 'edited', id: 'van', details })
    ).toMatchObject([{ name: 'Work van', source: 'approximate' }]);
  });
});
