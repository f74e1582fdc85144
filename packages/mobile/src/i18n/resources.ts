import { common as enCommon } from './en/common';
import { vehicles as enVehicles } from './en/vehicles';
import { common as itCommon } from './it/common';
import { vehicles as itVehicles } from './it/vehicles';
import type { Translation } from './translation';

const en = {
  common: enCommon,
  vehicles: enVehicles,
};

const it: Translation<typeof en> = {
  common: itCommon,
  vehicles: itVehicles,
};

export const resources = { en, it };
