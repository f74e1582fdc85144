import { useTranslation } from 'react-i18next';

import { getBodyType, type BodyType } from '../../domain/vehicles/presets';
import { useActiveVehicle } from '../useActiveVehicle';

const NOUNS = {
  cityCar: 'car',
  hatchback: 'car',
  estate: 'car',
  suv: 'car',
  pickup: 'car',
  van: 'van',
  campervan: 'van',
  motorhome: 'motorhome',
} as const satisfies Record<BodyType, string>;

/** The word for the active vehicle inside a sentence. */
export function useVehicleNoun(): string {
  const { t } = useTranslation('comparison');
  return t(`vehicleNoun.${NOUNS[getBodyType(useActiveVehicle())]}`);
}
