import { DIMENSION_RANGES, type Dimension } from './vehicle';

type Subunit = 'cm' | 'mm' | 'kg';

export type DimensionError =
  | { kind: 'outOfRange' | 'notANumber' }
  | { kind: 'wrongUnit'; subunit: Subunit; suggestion: number };

export type DimensionResult = { value: number } | { error: DimensionError };

interface Unit {
  spelling: RegExp;
  subunits: { name: Subunit; divisor: number }[];
}

const UNITS: Record<'m' | 't', Unit> = {
  m: {
    spelling: /^(m|mt|metr[eoi]s?|meters?)?$/,
    subunits: [
      { name: 'cm', divisor: 100 },
      { name: 'mm', divisor: 1000 },
    ],
  },
  t: {
    spelling: /^(t|tonnes?|tonnellat[ae])?$/,
    subunits: [{ name: 'kg', divisor: 1000 }],
  },
};

const QUANTITY = /^(-?(?:\d+(?:[.,]\d*)?|[.,]\d+))\s*(?:([a-z]+)\.?)?$/;
const THOUSANDS_SPACE = /(\d)[\s'’](?=\d{3}(?!\d))/;
const THOUSANDS_SEPARATOR = /[.,](?=\d{3}$)/;

/** Parses text such as "2,3", "2.3 m" or "3 500 kg" into metres or tonnes. */
export function parseDimension(
  dimension: Dimension,
  text: string
): DimensionResult {
  if (text.trim() === '') {
    return { error: { kind: 'outOfRange' } };
  }
  const { min, max, unit } = DIMENSION_RANGES[dimension];
  const value = parseQuantity(text, UNITS[unit]);
  if (value === null) {
    return { error: { kind: 'notANumber' } };
  }

  const isInRange = (candidate: number) => candidate >= min && candidate <= max;
  if (isInRange(value)) {
    return { value };
  }
  const subunit = UNITS[unit].subunits.find(({ divisor }) =>
    isInRange(value / divisor)
  );
  return {
    error: subunit
      ? {
          kind: 'wrongUnit',
          subunit: subunit.name,
          suggestion: value / subunit.divisor,
        }
      : { kind: 'outOfRange' },
  };
}

function parseQuantity(text: string, unit: Unit): number | null {
  const match = QUANTITY.exec(
    text.trim().toLowerCase().replace(THOUSANDS_SPACE, '$1')
  );
  if (match === null) {
    return null;
  }
  const [, digits, unitText = ''] = match;
  if (unit.spelling.test(unitText)) {
    return parseDecimal(digits);
  }
  const subunit = unit.subunits.find(({ name }) => name === unitText);
  return subunit
    ? parseDecimal(digits.replace(THOUSANDS_SEPARATOR, '')) / subunit.divisor
    : null;
}

function parseDecimal(digits: string): number {
  return Number(digits.replace(',', '.'));
}
