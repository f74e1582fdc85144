import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../services';
import { createConnectivity } from './connectivity';
import { createGuidanceRuntime } from './guidanceRuntime';
import { DeviceLocationSource } from './location/DeviceLocationSource';
import { createMapView } from './map/createMapView';
import { createSpeaker } from './speaker';

/** With a null `mapboxToken`, the map is the platform's own. */
export function createDeviceServices(
  mapboxToken: string | null
): Omit<DeviceServices, 'locale'> {
  const locationSource = new DeviceLocationSource();
  return {
    MapView: createMapView(mapboxToken),
    locationSource,
    speaker: createSpeaker(),
    guidanceRuntime: createGuidanceRuntime(locationSource),
    connectivity: createConnectivity(),
    // iOS excludes the default store from backups, unlike createAsyncStorage.
    keyValueStore: AsyncStorage,
  };
}
