import { attribution as enAttribution } from './en/attribution';
import { common as enCommon } from './en/common';
import { guidance as enGuidance } from './en/guidance';
import { settings as enSettings } from './en/settings';
import { sharing as enSharing } from './en/sharing';
import { vehicles as enVehicles } from './en/vehicles';
import { voice as enVoice } from './en/voice';
import { attribution as itAttribution } from './it/attribution';
import { common as itCommon } from './it/common';
import { guidance as itGuidance } from './it/guidance';
import { settings as itSettings } from './it/settings';
import { sharing as itSharing } from './it/sharing';
import { vehicles as itVehicles } from './it/vehicles';
import { voice as itVoice } from './it/voice';
import type { Translation } from './translation';

const en = {
  attribution: enAttribution,
  common: enCommon,
  guidance: enGuidance,
  settings: enSettings,
  sharing: enSharing,
  vehicles: enVehicles,
  voice: enVoice,
};

const it: Translation<typeof en> = {
  attribution: itAttribution,
  common: itCommon,
  guidance: itGuidance,
  settings: itSettings,
  sharing: itSharing,
  vehicles: itVehicles,
  voice: itVoice,
};

export const resources = { en, it };
