import { createI18n } from '../../src/i18n/createI18n';
import { formatPrompt } from '../../src/i18n/formatPrompt';
import { createFormatters } from '../../src/i18n/formatters';
import { GuidanceController } from '../../src/services/guidance/guidanceController';
import { TripLog } from '../../src/services/guidance/tripLog';
import { preferencesRecord } from '../../src/services/storage/preferencesRecord';
import { RecordStore } from '../../src/services/storage/recordStore';
import { buildActiveTrip, buildRoute, RIGHT_TURN } from './drives';
import { createFakeServices } from './fakeServices';
import { buildVehicle } from './storedRecords';

export function createVoiceLocale(locale: string) {
  const t = createI18n(locale).getFixedT<['voice', 'guidance']>(null, [
    'voice',
    'guidance',
  ]);
  return { t, ...createFormatters(locale) };
}

/** Starts a controller with no React tree, as when the phone is locked. */
export async function startController(
  services = createFakeServices({ location: null })
) {
  const route = buildRoute('0,0 0,500 500,500', { turns: { 1: RIGHT_TURN } });
  const store = await RecordStore.open(services.keyValueStore, jest.fn());
  const locale = createVoiceLocale('en-GB');
  const controller = new GuidanceController(buildActiveTrip(route), {
    services,
    store,
    tripLog: new TripLog(store, jest.fn()),
    profile: {
      vehicle: buildVehicle(),
      preferences: preferencesRecord.defaultValue,
    },
    language: 'en',
    notification: { title: 'Title', text: 'Text' },
    speakPrompt: (prompt, itinerary) =>
      services.speaker.speak(formatPrompt(prompt, itinerary, locale), 'en'),
  });
  controller.start();
  const getRouteId = () =>
    controller.getSnapshot().itinerary.route.candidate.id;
  return {
    controller,
    services,
    getRouteId,
    planRoutes: services.routeSource.planRoutes,
  };
}
