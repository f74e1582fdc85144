import type { LocationFix } from '../../src/domain/locationFix';
import type {
  GuidanceRuntime,
  LocationError,
  LocationSource,
  Speaker,
} from '../../src/services/services';
import { createEmitter } from './emitter';

/** A new watcher receives the latest fix or error at once. */
export function createFakeLocationSource(
  initialEvent: LocationFix | LocationError | null
) {
  const emitter = createEmitter<LocationFix | LocationError>();
  let latestEvent = initialEvent;

  const watchLocation: LocationSource['watchLocation'] = (onFix, onError) => {
    const dispatchEvent = (event: LocationFix | LocationError) =>
      typeof event === 'string' ? onError(event) : onFix(event);
    if (latestEvent) {
      dispatchEvent(latestEvent);
    }
    return emitter.subscribe(dispatchEvent);
  };

  function emitEvent(event: LocationFix | LocationError) {
    latestEvent = event;
    return emitter.emit(event);
  }

  return {
    watchLocation,
    requestPermission: jest.fn(async () => {}),
    emitFix: (fix: LocationFix) => emitEvent(fix),
    emitError: (error: LocationError) => emitEvent(error),
    getWatcherCount: emitter.getListenerCount,
  };
}

export function createFakeConnectivity(initialIsOnline: boolean) {
  const emitter = createEmitter<boolean>();
  let isOnline = initialIsOnline;
  return {
    watchOnline(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      return emitter.emit(isOnline);
    },
    isOnline: () => isOnline,
  };
}

export function createFakeSpeaker() {
  const speak = jest.fn<Promise<void>, Parameters<Speaker['speak']>>(
    async () => {}
  );
  return {
    speak,
    stop: jest.fn(),
    getSpokenTexts: () => speak.mock.calls.map(([text]) => text),
  };
}

export function createFakeGuidanceRuntime() {
  return {
    start: jest.fn<Promise<void>, Parameters<GuidanceRuntime['start']>>(
      async () => {}
    ),
    stop: jest.fn(async () => {}),
  };
}

export function createFakeKeyValueStore(items = new Map<string, string>()) {
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
    removeMany: jest.fn(async (keys: string[]) => {
      keys.forEach(key => items.delete(key));
    }),
    getAllKeys: jest.fn(async () => [...items.keys()]),
  };
}
