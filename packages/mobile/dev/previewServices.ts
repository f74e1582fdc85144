import { createApiServices } from '../src/services/api/apiServices';
import type { Services } from '../src/services/services';
import { PreviewMap } from './map/PreviewMap';
import { getSettings } from './previewSettings';
import type { DriveSimulator } from './simulator/driveSimulator';
import { observeItinerary } from './simulator/observeItinerary';
import { localStorageStore } from './standIns/localStorageStore';
import { addPermissionSwitch } from './standIns/locationPermission';
import { createPreviewClient, previewConnectivity } from './standIns/network';

export function createPreviewServices(simulator: DriveSimulator): Services {
  return {
    ...createApiServices(createPreviewClient()),
    MapView: PreviewMap,
    locationSource: addPermissionSwitch(simulator.locationSource),
    speaker: simulator.speaker,
    guidanceRuntime: {
      start: () => Promise.resolve(),
      stop: () => Promise.resolve(),
    },
    connectivity: previewConnectivity,
    keyValueStore: observeItinerary(localStorageStore, simulator),
    locale: getSettings().locale,
  };
}
