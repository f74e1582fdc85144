import { useTranslation } from 'react-i18next';

import type { DimensionError } from '../domain/vehicles/dimensionInput';
import { MANUFACTURER_PRESET } from '../domain/vehicles/presets';
import { DIMENSION_RANGES, type Dimension } from '../domain/vehicles/vehicle';
import { useFormatters } from './useFormatters';

interface DimensionTexts {
  describeRange: (dimension: Dimension) => string;
  describeError: (dimension: Dimension, error: DimensionError) => string;
}

const RANGE_DECIMALS: Partial<Record<Dimension, number>> = {
  widthMirrorsM: 1,
  heightM: 1,
};

export function useDimensionTexts(): DimensionTexts {
  const { t } = useTranslation('vehicles');
  const { formatNumber, formatExactNumber } = useFormatters();

  function formatRange(dimension: Dimension): { min: string; max: string } {
    const { min, max } = DIMENSION_RANGES[dimension];
    const decimals = RANGE_DECIMALS[dimension];
    return {
      min: formatNumber(min, decimals),
      max: formatNumber(max, decimals),
    };
  }

  function describeRange(dimension: Dimension): string {
    return t(`dimension.${dimension}.hint`, formatRange(dimension));
  }

  function describeError(dimension: Dimension, error: DimensionError): string {
    switch (error.kind) {
      case 'outOfRange':
        return t(`dimension.${dimension}.outOfRange`, formatRange(dimension));
      case 'notANumber':
        return t('form.notANumber', {
          example: formatNumber(MANUFACTURER_PRESET.dimensions[dimension], 1),
        });
      case 'wrongUnit':
        return t(`form.wrongUnit.${error.subunit}`, {
          suggestion: formatExactNumber(error.suggestion),
        });
    }
  }

  return { describeRange, describeError };
}
