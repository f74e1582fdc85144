import type { LocationFix } from '../../src/domain/locationFix';
import type { LocationError } from '../../src/services/services';
import { buildLocationFix } from './builders';
import { createFakeApiServices } from './fakeApiServices';
import {
  createFakeConnectivity,
  createFakeGuidanceRuntime,
  createFakeKeyValueStore,
  createFakeLocationSource,
  createFakeSpeaker,
} from './fakeDeviceServices';
import { createFakeMap } from './fakeMap';

interface FakeServicesOptions {
  locale?: string;
  isOnline?: boolean;
  /** Null leaves the first fix pending. */
  location?: LocationFix | LocationError | null;
  /** Pass an earlier `keyValueStore.items` to simulate a relaunch. */
  storedItems?: Map<string, string>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({
  locale = 'en-GB',
  isOnline = true,
  location = buildLocationFix(),
  storedItems,
}: FakeServicesOptions = {}) {
  const connectivity = createFakeConnectivity(isOnline);
  return {
    ...createFakeApiServices(connectivity.isOnline),
    ...createFakeMap(),
    locationSource: createFakeLocationSource(location),
    speaker: createFakeSpeaker(),
    guidanceRuntime: createFakeGuidanceRuntime(),
    connectivity,
    keyValueStore: createFakeKeyValueStore(storedItems),
    locale,
  };
}
