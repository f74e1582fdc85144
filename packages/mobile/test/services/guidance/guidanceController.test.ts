import { tripsRecord } from '../../../src/services/storage/tripsRecord';
import { driveAlong, emitTraces, standAt } from '../../support/drives';
import {
  createFakeServices,
  type FakeServices,
} from '../../support/fakeServices';
import { startController } from '../../support/guidanceController';
import { readRecord } from '../../support/storedRecords';

const wholeDrive = driveAlong('0,5 0,500 495,500');

async function readTrip(services: FakeServices) {
  await jest.advanceTimersByTimeAsync(0);
  return readRecord(services, tripsRecord)[0];
}

it('speaks a whole drive from location callbacks alone', async () => {
  const { services } = await startController();

  await emitTraces(services, wholeDrive);

  expect(services.speaker.getSpokenTexts()).toEqual([
    'Head north on Via Roma',
    'In 300 metres, turn right onto Via Bivona',
    'Turn right onto Via Bivona',
    'In 300 metres, arrive at your destination',
    'You have arrived at Teatro Antico',
  ]);
});

it.each([
  { state: 'planned', trace: standAt('80,0') },
  { state: 'guiding', trace: standAt('0,0') },
  { state: 'finished', trace: wholeDrive },
])('saves the trip as $state', async ({ state, trace }) => {
  const { services } = await startController();

  await emitTraces(services, trace);

  expect(await readTrip(services)).toMatchObject({ state });
});

it('saves the trip as abandoned on End', async () => {
  const { services, controller } = await startController();

  controller.endTrip();

  expect(await readTrip(services)).toMatchObject({
    state: 'abandoned',
    endedAt: new Date().toISOString(),
  });
});

it('leaves a finished trip finished when its summary is closed', async () => {
  const { services, controller } = await startController();
  await emitTraces(services, wholeDrive);

  controller.endTrip();

  expect(await readTrip(services)).toMatchObject({ state: 'finished' });
});

it('releases location and the background runtime on arrival', async () => {
  const { services } = await startController();

  await emitTraces(services, wholeDrive);

  expect(services.locationSource.getWatcherCount()).toBe(0);
  expect(services.guidanceRuntime.stop).toHaveBeenCalledTimes(1);
});

it('keeps the background runtime while the arrival prompt plays', async () => {
  const { services } = await startController();
  services.speaker.speak.mockReturnValue(new Promise(() => {}));

  await emitTraces(services, driveAlong('400,500 500,500'));

  expect(services.guidanceRuntime.stop).not.toHaveBeenCalled();
});

it('keeps no route on the phone after the trip', async () => {
  const { services } = await startController();

  await emitTraces(services, wholeDrive);

  expect([...services.keyValueStore.items.keys()]).toEqual([
    'largo.record.trips',
  ]);
});

it('guides to the end when speech, storage and the runtime all fail', async () => {
  const services = createFakeServices({ location: null });
  services.speaker.speak.mockRejectedValue(new Error('No audio focus'));
  services.keyValueStore.setItem.mockRejectedValue(new Error('Disk full'));
  services.guidanceRuntime.start.mockRejectedValue(new Error('Not allowed'));
  const { controller } = await startController(services);

  await emitTraces(services, wholeDrive);

  expect(controller.getSnapshot().guidance.hasArrived).toBe(true);
});
