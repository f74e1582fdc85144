import { attribution as enAttribution } from './en/attribution';
import { common as enCommon } from './en/common';
import { settings as enSettings } from './en/settings';
import { sharing as enSharing } from './en/sharing';
import { vehicles as enVehicles } from './en/vehicles';
import { attribution as itAttribution } from './it/attribution';
import { common as itCommon } from './it/common';
import { settings as itSettings } from './it/settings';
import { sharing as itSharing } from './it/sharing';
import { vehicles as itVehicles } from './it/vehicles';
import type { Translation } from './translation';

const en = {
  attribution: enAttribution,
  common: enCommon,
  settings: enSettings,
  sharing: enSharing,
  vehicles: enVehicles,
};

const it: Translation<typeof en> = {
  attribution: itAttribution,
  common: itCommon,
  settings: itSettings,
  sharing: itSharing,
  vehicles: itVehicles,
};

export const resources = { en, it };
