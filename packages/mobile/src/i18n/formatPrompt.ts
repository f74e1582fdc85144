import type { TFunction } from 'i18next';

import type { HazardSection } from '../domain/guidance/hazardSections';
import { getWalk, type Itinerary } from '../domain/guidance/itinerary';
import type { Prompt } from '../domain/guidance/prompt';
import { roundDistanceM } from '../domain/guidance/roundDistance';
import { roundWidthDownM } from '../domain/roundWidth';
import type { Formatters } from './formatters';
import { lowerFirst } from './lowerFirst';

/** Beyond this distance, tenths of a kilometre are not spoken. */
const MAX_PRECISE_DISTANCE_M = 2_000;

interface VoiceLocale {
  t: TFunction<['voice', 'guidance']>;
  formatNumber: Formatters['formatNumber'];
}

export function formatPrompt(
  prompt: Prompt,
  itinerary: Itinerary,
  locale: VoiceLocale
): string {
  const { t } = locale;
  switch (prompt.kind) {
    case 'instruction':
      return prompt.instruction;
    case 'advanceNotice':
      return t('advanceNotice', {
        distance: formatSpokenDistance(prompt.distanceM, locale),
        instruction: lowerFirst(prompt.instruction),
      });
    case 'continue':
    case 'joinRoute':
    case 'longerWalk':
      return t(prompt.kind, {
        distance: formatSpokenDistance(prompt.distanceM, locale),
      });
    case 'turnAround':
    case 'rerouting':
    case 'closedZone':
      return t(prompt.kind);
    case 'rerouteFailed':
      return t(`rerouteFailed.${prompt.failure}`);
    case 'hazard':
      return formatHazards(prompt.sections, prompt.distanceM, locale);
    case 'arrival':
      return formatArrival(itinerary, locale);
  }
}

function formatSpokenDistance(
  distanceM: number,
  { t, formatNumber }: VoiceLocale
): string {
  const roundedM = roundDistanceM(distanceM);
  if (roundedM < 1000) {
    return t('metres', { value: roundedM });
  }
  const count =
    roundedM > MAX_PRECISE_DISTANCE_M
      ? Math.round(roundedM / 1000)
      : roundedM / 1000;
  return t('kilometres', { count, value: formatNumber(count) });
}

function formatArrival(itinerary: Itinerary, locale: VoiceLocale): string {
  const destination = itinerary.destination.label;
  const walk = getWalk(itinerary);
  if (!walk) {
    return locale.t('arrival', { destination });
  }
  const distance = formatSpokenDistance(walk.walkDistanceM, locale);
  return locale.t('arrivalWithWalk', { destination, distance });
}

function formatHazards(
  sections: HazardSection[],
  distanceM: number,
  locale: VoiceLocale
): string {
  const { t } = locale;
  const hazards = sections
    .map(section => formatHazard(section, locale))
    .join(t('hazardSeparator'));
  if (roundDistanceM(distanceM) === 0) {
    return t('hazardHere', { hazards });
  }
  const distance = formatSpokenDistance(distanceM, locale);
  return t('hazardAhead', { hazards, distance });
}

function formatHazard(section: HazardSection, locale: VoiceLocale): string {
  const { t, formatNumber } = locale;
  const { kind, widthM, gradientPercent, fromM, toM } = section;
  const context = section.isMarginal ? 'marginal' : undefined;
  const distance = formatSpokenDistance(toM - fromM, locale);
  const hazard =
    section.hazardCount > 1
      ? t(`hazardSeries.${kind}`, { context, distance })
      : lowerFirst(t(`guidance:hazard.${kind}`, { context }));
  if (kind === 'narrow' && widthM !== null) {
    return t('hazardWidth', {
      hazard,
      width: formatNumber(roundWidthDownM(widthM)),
    });
  }
  if (kind === 'steep' && gradientPercent !== null) {
    return t('hazardGradient', { hazard, percent: gradientPercent });
  }
  return hazard;
}
