// The endpoints that only the development server has.
import axios from 'axios';
import type { FeatureCollection } from 'geojson';

import type { Bounds, Position } from '../src/domain/apiTypes';

export const API_URL = `${location.origin}/api`;
const POLL_INTERVAL_MS = 1_000;

export interface SuggestedDestination extends Position {
  label: string;
  town: string | null;
  note: string;
}

export interface Suggestions {
  start: Position & { label: string };
  destinations: SuggestedDestination[];
}

const client = axios.create({ baseURL: `${API_URL}/dev` });

/** Polls until the API has loaded its dataset. */
export async function waitForSuggestions(): Promise<Suggestions> {
  try {
    return (await client.get<Suggestions>('/suggestions')).data;
  } catch {
    await new Promise(resolve => window.setTimeout(resolve, POLL_INTERVAL_MS));
    return waitForSuggestions();
  }
}

/** `zoom` counts 256-point tiles. */
export async function fetchBaseMap(
  bounds: Bounds,
  zoom: number
): Promise<FeatureCollection> {
  const body = { ...bounds, zoom };
  return (await client.post<FeatureCollection>('/base-map', body)).data;
}
