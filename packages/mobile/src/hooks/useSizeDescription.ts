import { useTranslation } from 'react-i18next';

import type { VehicleDimensions } from '../domain/apiTypes';
import { useFormatters } from './useFormatters';

/** Returns text such as "2.7 m wide · 3.1 m high". */
export function useSizeDescription(dimensions: VehicleDimensions): string {
  const { t } = useTranslation('vehicles');
  const { formatMetres } = useFormatters();
  return t('size', {
    width: formatMetres(dimensions.widthMirrorsM),
    height: formatMetres(dimensions.heightM),
  });
}
