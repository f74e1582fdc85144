import { useTranslation } from 'react-i18next';

import { getBodyType, type BodyType } from '../../domain/vehicles/presets';
import { useActiveVehicle } from '../useActiveVehicle';

const NOUNS = {
  cityCar: 'car',
  hatchback: 'car',
  estate: 'car',
  suv: 'car',
  pickup: 'vehicle',
  van: 'van',
  campervan: 'van',
  motorhome: 'motorhome',
} as const satisfies Record<BodyType, string>;

/** The word for the active vehicle inside a sentence. */
export function useVehicleNoun(): string {
  const { t } = useTranslation('comparison');
  const vehicle = useActiveVehicle();
  const noun = NOUNS[getBodyType(vehicle)];
  // A custom vehicle of a motorhome's size may as well be a lorry.
  const isUncertain = noun === 'motorhome' && vehicle.source === 'custom';
  return t(`vehicleNoun.${isUncertain ? 'vehicle' : noun}`);
}
