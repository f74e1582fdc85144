// The state of the simulated phone. It is kept in the page's query string, so
// it survives a reload: ?locale=it&offline=true&denied=true&start=37.3,14.2
import type { Position } from '../src/domain/apiTypes';
import type { Unsubscribe } from '../src/services/services';

export interface PreviewSettings {
  locale: string;
  isOffline: boolean;
  isLocationDenied: boolean;
  start: Position | null;
}

type ParameterName = 'locale' | 'offline' | 'denied' | 'start';

const listeners = new Set<() => void>();
let settings = readSettings();

export function getSettings(): PreviewSettings {
  return settings;
}

export function setParameter(name: ParameterName, value: string): void {
  const url = new URL(parent.location.href);
  url.searchParams.set(name, value);
  parent.history.replaceState(null, '', url);
  settings = readSettings();
  [...listeners].forEach(listener => listener());
}

export function subscribeToSettings(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls `listener` with the setting's value now, then on each change. */
export function watchSetting(
  key: 'isOffline' | 'isLocationDenied',
  listener: (value: boolean) => void
): Unsubscribe {
  let value = settings[key];
  listener(value);
  return subscribeToSettings(() => {
    if (settings[key] !== value) {
      value = settings[key];
      listener(value);
    }
  });
}

export function formatPosition({ lat, lng }: Position): string {
  return `${lat},${lng}`;
}

function parsePosition(text: string): Position | null {
  const [lat, lng] = text.split(',').map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function readSettings(): PreviewSettings {
  const parameters = new URLSearchParams(parent.location.search);
  return {
    locale: parameters.get('locale') ?? navigator.language,
    isOffline: parameters.get('offline') === 'true',
    isLocationDenied: parameters.get('denied') === 'true',
    start: parsePosition(parameters.get('start') ?? ''),
  };
}
