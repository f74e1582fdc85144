import { parseDimension } from '../../../src/domain/vehicles/dimensionInput';

describe('parseDimension', () => {
  it.each([
    '2.3',
    '2,3',
    ' 2.3 ',
    '2.3 m',
    '2,30M',
    '2.3\u00a0metri',
    '230 cm',
    '2.300 mm',
    '2\u202f300 mm',
    '2,30 mt.',
  ])('reads %p as a width of 2.3 m', text => {
    expect(parseDimension('widthMirrorsM', text)).toEqual({ value: 2.3 });
  });

  it.each([
    '3.5',
    '3,5 t',
    '3.500',
    '3500 kg',
    '3,500 kg',
    '3.500 Kg.',
    '3 500 kg',
  ])('reads %p as a weight of 3.5 t', text => {
    expect(parseDimension('weightT', text)).toEqual({ value: 3.5 });
  });

  describe.each([
    ['widthMirrorsM', 1.4, 3],
    ['heightM', 1.2, 4],
    ['weightT', 0.5, 12],
    ['turningCircleM', 8, 25],
  ] as const)('for %s', (dimension, min, max) => {
    it.each([min, max])('accepts the bound %p', value => {
      expect(parseDimension(dimension, String(value))).toEqual({ value });
    });

    it.each([(min - 0.01).toFixed(2), (max + 0.01).toFixed(2), `-${max}`, ''])(
      'reports %p as out of range',
      text => {
        expect(parseDimension(dimension, text)).toEqual({
          error: { kind: 'outOfRange' },
        });
      }
    );
  });

  it.each([
    ['widthMirrorsM', '230', 'cm', 2.3],
    ['widthMirrorsM', '2218', 'mm', 2.218],
    ['weightT', '3500', 'kg', 3.5],
  ] as const)(
    'reports %s %p as a value in %s',
    (dimension, text, subunit, suggestion) => {
      expect(parseDimension(dimension, text)).toEqual({
        error: { kind: 'wrongUnit', subunit, suggestion },
      });
    }
  );

  it.each(['wide', '2.3.1', '2 3', '2e0', '0x2', '2.3 ft', '2300 kg', ','])(
    'reports the width %p as not a number',
    text => {
      expect(parseDimension('widthMirrorsM', text)).toEqual({
        error: { kind: 'notANumber' },
      });
    }
  );
});
