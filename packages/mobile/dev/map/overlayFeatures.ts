import type { Feature } from 'geojson';

import type { LngLat } from '../../src/domain/apiTypes';
import { getPointAt, measureLine, sliceLine } from '../../src/domain/geo';
import { getMetresPerPoint } from '../../src/services/device/map/mapScale';
import type { MapArea, MapLine, MapMarker } from '../../src/services/mapView';
import { CALLOUT_BOX } from './labelLayers';
import type { DrawnRegion } from './useDrawnRegion';
import { containsPoint } from './viewport';

const DOT_LENGTH_POINTS = 0.25;

export function buildAreaFeature({ outline, ...properties }: MapArea): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates: [outline] },
  };
}

export function buildCalloutFeature({
  anchor,
  coordinate,
}: MapMarker): Feature {
  const offset = [
    (0.5 - anchor.x) * CALLOUT_BOX.width,
    (0.5 - anchor.y) * CALLOUT_BOX.height,
  ];
  return {
    type: 'Feature',
    properties: { offset },
    geometry: { type: 'Point', coordinates: coordinate },
  };
}

export function buildLineFeatures(
  lines: MapLine[],
  region: DrawnRegion
): Feature[] {
  return lines.map(({ coordinates, color, width, dashPattern }, index) => ({
    type: 'Feature',
    properties: {
      color,
      width,
      index,
      cap: dashPattern?.[0] ? 'butt' : 'round',
    },
    geometry: {
      type: 'MultiLineString',
      coordinates: dashPattern
        ? splitIntoDashes(coordinates, dashPattern, region)
        : [coordinates],
    },
  }));
}

// MapLibre stretches line-dasharray between integer zooms, which turns dots
// into ellipses, so each dash is a line of its own.
function splitIntoDashes(
  coordinates: LngLat[],
  [dash, gap]: [number, number],
  { bounds, zoom }: DrawnRegion
): LngLat[][] {
  const line = measureLine(coordinates);
  const metresPerPoint = getMetresPerPoint(
    zoom,
    (bounds.south + bounds.north) / 2
  );
  const dashM = Math.max(dash, DOT_LENGTH_POINTS) * metresPerPoint;
  const periodM = (dash + gap) * metresPerPoint;
  const dashes: LngLat[][] = [];
  for (let startM = 0; startM < line.lengthM; startM += periodM) {
    if (containsPoint(bounds, getPointAt(line, startM))) {
      dashes.push(sliceLine(line, startM, startM + dashM));
    }
  }
  return dashes;
}
