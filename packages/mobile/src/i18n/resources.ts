import { attribution as enAttribution } from './en/attribution';
import { common as enCommon } from './en/common';
import { comparison as enComparison } from './en/comparison';
import { explanation as enExplanation } from './en/explanation';
import { guidance as enGuidance } from './en/guidance';
import { planning as enPlanning } from './en/planning';
import { settings as enSettings } from './en/settings';
import { sharing as enSharing } from './en/sharing';
import { vehicles as enVehicles } from './en/vehicles';
import { voice as enVoice } from './en/voice';
import { attribution as itAttribution } from './it/attribution';
import { common as itCommon } from './it/common';
import { comparison as itComparison } from './it/comparison';
import { explanation as itExplanation } from './it/explanation';
import { guidance as itGuidance } from './it/guidance';
import { planning as itPlanning } from './it/planning';
import { settings as itSettings } from './it/settings';
import { sharing as itSharing } from './it/sharing';
import { vehicles as itVehicles } from './it/vehicles';
import { voice as itVoice } from './it/voice';
import type { Translation } from './translation';

const en = {
  attribution: enAttribution,
  common: enCommon,
  comparison: enComparison,
  explanation: enExplanation,
  guidance: enGuidance,
  planning: enPlanning,
  settings: enSettings,
  sharing: enSharing,
  vehicles: enVehicles,
  voice: enVoice,
};

const it: Translation<typeof en> = {
  attribution: itAttribution,
  common: itCommon,
  comparison: itComparison,
  explanation: itExplanation,
  guidance: itGuidance,
  planning: itPlanning,
  settings: itSettings,
  sharing: itSharing,
  vehicles: itVehicles,
  voice: itVoice,
};

export const resources = { en, it };
