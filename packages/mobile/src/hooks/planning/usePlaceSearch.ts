import { useMemo } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import type { Position } from '../../domain/apiTypes';
import type { Place } from '../../domain/place';
import { useLatestResult } from './useLatestResult';

const DEBOUNCE_MS = 200;

export interface PlaceSearch {
  status: 'idle' | 'offline' | 'searching' | 'done' | 'failed';
  /** While searching, the matches of the previous text. */
  places: Place[];
  retry: () => void;
}

export function usePlaceSearch(
  text: string,
  biasLocation: Position | null
): PlaceSearch {
  const { geocoder } = useServices();
  const isOnline = useIsOnline();
  const query = text.trim();
  const {
    value,
    isCurrent,
    reload: retry,
  } = useLatestResult({
    request: useMemo(() => ({ query, isOnline }), [query, isOnline]),
    load: async () =>
      query === '' ? [] : geocoder.searchPlaces(query, biasLocation),
    isEnabled: isOnline,
    debounceMs: query === '' ? 0 : DEBOUNCE_MS,
  });

  if (!isOnline || query === '') {
    return { status: isOnline ? 'idle' : 'offline', places: [], retry };
  }
  const endStatus = value ? 'done' : 'failed';
  return {
    status: isCurrent ? endStatus : 'searching',
    places: value ?? [],
    retry,
  };
}
