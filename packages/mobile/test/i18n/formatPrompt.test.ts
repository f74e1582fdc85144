import type { HazardSection } from '../../src/domain/guidance/hazardSections';
import type { Prompt } from '../../src/domain/guidance/prompt';
import { formatPrompt } from '../../src/i18n/formatPrompt';
import { buildCandidate, buildHazard } from '../support/builders';
import { buildActiveTrip, CAR_PARK } from '../support/drives';
import { createVoiceLocale } from '../support/guidanceController';

const { itinerary } = buildActiveTrip(buildCandidate(), {
  arrivalPoint: CAR_PARK,
});

function buildHazardPrompt(
  distanceM: number,
  ...sectionFields: Partial<HazardSection>[]
): Prompt {
  const sections = sectionFields.map(fields => ({
    ...buildHazard(),
    fromM: 0,
    toM: 1480,
    hazardCount: 1,
    ...fields,
  }));
  return { kind: 'hazard', distanceM, sections };
}

it.each<[string, string, Prompt]>([
  [
    'Continue for 1 kilometre',
    'Prosegui per un chilometro',
    { kind: 'continue', distanceM: 980 },
  ],
  [
    'Continue for 16 kilometres',
    'Prosegui per 16 chilometri',
    { kind: 'continue', distanceM: 16_240 },
  ],
  [
    'Caution in 200 metres: narrow road, down to 2.8 metres, then hairpin',
    'Attenzione, tra 200 metri: strada stretta, larghezza minima 2,8 metri, poi tornante',
    buildHazardPrompt(195, { widthM: 2.83 }, { kind: 'hairpin' }),
  ],
  [
    'Caution: very tight bend',
    'Attenzione: curva molto stretta',
    buildHazardPrompt(0, { kind: 'tight_bend', isMarginal: true }),
  ],
  [
    'Caution: steep stretches for 1.5 kilometres, 14 per cent',
    'Attenzione: tratti ripidi per 1,5 chilometri, pendenza 14 per cento',
    buildHazardPrompt(0, {
      kind: 'steep',
      gradientPercent: 14,
      hazardCount: 3,
    }),
  ],
  [
    'Park here, then walk 300 metres to Teatro Antico',
    'Parcheggia qui, poi prosegui a piedi per 300 metri verso Teatro Antico',
    { kind: 'arrival' },
  ],
])('says "%s" in both languages', (english, italian, prompt) => {
  expect(formatPrompt(prompt, itinerary, createVoiceLocale('en-GB'))).toBe(
    english
  );
  expect(formatPrompt(prompt, itinerary, createVoiceLocale('it-IT'))).toBe(
    italian
  );
});

it('rounds a spoken width down', () => {
  const prompt = buildHazardPrompt(0, { widthM: 2.79 });

  expect(formatPrompt(prompt, itinerary, createVoiceLocale('en-GB'))).toContain(
    '2.7 metres'
  );
});
