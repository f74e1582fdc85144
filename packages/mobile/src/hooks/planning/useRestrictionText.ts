import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Restriction } from '../../domain/apiTypes';
import { roundWidthDownM } from '../../domain/roundWidth';
import {
  getVehicleSize,
  isLimitedDimension,
} from '../../domain/routes/vehicleFit';
import { joinDetails } from '../../i18n/joinDetails';
import { useActiveVehicle } from '../useActiveVehicle';
import { useFormatters } from '../useFormatters';

const NO_BREAK_SPACE = '\u00a0';

interface RestrictionText {
  name: string;
  /** Differs from `name` for an unnamed road. */
  nameInSentence: string;
  /** The limit or closure, its source, and its hours. */
  description: string;
  /** The active vehicle's size in the limited dimension. Null for a closure. */
  vehicleSize: string | null;
}

function describeRule(
  { kind, basis, value: size, rawValue }: Restriction,
  formatSize: (size: number) => string,
  t: TFunction<'comparison'>
): string {
  const value =
    size === null
      ? (rawValue ?? '')
      : formatSize(basis === 'measured' ? roundWidthDownM(size) : size).replace(
          ' ',
          NO_BREAK_SPACE
        );
  if (kind === 'barrier' && basis === 'assumed') {
    return t('restriction.gate');
  }
  if (kind !== 'length' && !isLimitedDimension(kind)) {
    return basis === 'unreadable'
      ? t('restriction.unreadable.access', { value })
      : t(`restriction.closure.${kind}`);
  }
  if (size === null) {
    // A tag value with no figure, such as below_default, means nothing to a driver.
    return /\d/.test(value)
      ? t(`restriction.unreadable.${kind}`, { value })
      : t(`restriction.unspecified.${kind}`);
  }
  if (basis === 'measured' || basis === 'assumed') {
    return t(`restriction.${basis}`, { value });
  }
  if (basis === 'mapped' && (kind === 'width' || kind === 'height')) {
    return t(`restriction.mapped.${kind}`, { value });
  }
  return t(`restriction.legal.${kind}`, { value });
}

export function useRestrictionText(): (
  restriction: Restriction
) => RestrictionText {
  const { t } = useTranslation('comparison');
  const { formatMetres, formatTonnes } = useFormatters();
  const vehicle = useActiveVehicle();
  return restriction => {
    const { kind, name, streetName, condition } = restriction;
    const formatSize = kind === 'weight' ? formatTonnes : formatMetres;
    return {
      name: name ?? streetName ?? t('unnamedRoad'),
      nameInSentence: name ?? streetName ?? t('unnamedRoadInSentence'),
      description: joinDetails([
        describeRule(restriction, formatSize, t),
        condition,
      ]),
      vehicleSize: isLimitedDimension(kind)
        ? t('restriction.yours', {
            value: formatSize(getVehicleSize(vehicle, kind)),
          })
        : null,
    };
  };
}
