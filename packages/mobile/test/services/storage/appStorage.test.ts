import { validate as isUuid } from 'uuid';

import {
  openAppStorage,
  requestDeletion,
} from '../../../src/services/storage/appStorage';
import { deletionRecord } from '../../../src/services/storage/deletionRecord';
import { settingsRecord } from '../../../src/services/storage/settingsRecord';
import {
  encodeValue,
  getStorageKey,
} from '../../../src/services/storage/storedRecord';
import { vehiclesRecord } from '../../../src/services/storage/vehiclesRecord';
import {
  createFakeServices,
  type FakeServices,
} from '../../support/fakeServices';
import {
  buildVehicle,
  INSTALL_ID,
  seedSharing,
  seedVehicle,
} from '../../support/storedRecords';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function openStore() {
  return openAppStorage(services.keyValueStore, jest.fn());
}

async function confirmDeletion() {
  await requestDeletion(await openStore(), services.keyValueStore);
}

describe('openAppStorage', () => {
  it('starts a new install with a UUID and sharing off', async () => {
    const { installId, shareData } = (await openStore()).get(settingsRecord);

    expect([isUuid(installId), shareData]).toEqual([true, false]);
  });

  it('keeps the installId across launches', async () => {
    const firstStore = await openStore();
    await firstStore.close();

    expect((await openStore()).get(settingsRecord)).toEqual(
      firstStore.get(settingsRecord)
    );
  });

  it('keeps the installId when another setting is corrupt', async () => {
    services.keyValueStore.items.set(
      getStorageKey(settingsRecord),
      encodeValue({ installId: INSTALL_ID, shareData: 'yes' })
    );

    expect((await openStore()).get(settingsRecord)).toMatchObject({
      installId: INSTALL_ID,
      shareData: false,
    });
  });

  it('activates another vehicle when the active one is corrupt', async () => {
    const vehicles = [
      buildVehicle({ heightM: -1 }),
      buildVehicle({ id: 'car', isActive: false }),
    ];
    services.keyValueStore.items.set(
      getStorageKey(vehiclesRecord),
      encodeValue(vehicles)
    );

    expect((await openStore()).get(vehiclesRecord)).toMatchObject([
      { id: 'car', isActive: true },
    ]);
  });
});

describe('deletion', () => {
  beforeEach(() => {
    seedVehicle(services);
    seedSharing(services);
  });

  it('leaves only the pending deletion and new settings', async () => {
    services.keyValueStore.items.set('largo.entry.route', '{}');
    services.keyValueStore.items.set('unprefixed', '{}');

    await confirmDeletion();
    await (await openStore()).close();

    expect([...services.keyValueStore.items.keys()]).toEqual([
      getStorageKey(deletionRecord),
      getStorageKey(settingsRecord),
    ]);
  });

  it('assigns a new installId with sharing off', async () => {
    await confirmDeletion();

    expect((await openStore()).get(settingsRecord)).toMatchObject({
      installId: expect.not.stringContaining(INSTALL_ID),
      shareData: false,
    });
  });

  it('keeps every installId of repeated deletions pending', async () => {
    await confirmDeletion();
    const secondStore = await openStore();
    await requestDeletion(secondStore, services.keyValueStore);

    expect((await openStore()).get(deletionRecord).pendingInstallIds).toEqual([
      INSTALL_ID,
      secondStore.get(settingsRecord).installId,
    ]);
  });

  it('completes an interrupted wipe at the next launch', async () => {
    const { removeMany, items } = services.keyValueStore;
    await confirmDeletion();
    removeMany.mockImplementationOnce(async () => {
      items.delete(getStorageKey(settingsRecord));
      throw new Error('Process terminated');
    });
    await expect(openStore()).rejects.toThrow();

    const store = await openStore();

    expect(store.get(vehiclesRecord)).toEqual([]);
    expect(store.get(deletionRecord).pendingInstallIds).toEqual([INSTALL_ID]);
  });

  it('keeps data that is saved while the server deletion is pending', async () => {
    await confirmDeletion();
    const store = await openStore();
    store.update(vehiclesRecord, () => [buildVehicle()]);
    await store.close();

    expect((await openStore()).get(vehiclesRecord)).toHaveLength(1);
  });
});
