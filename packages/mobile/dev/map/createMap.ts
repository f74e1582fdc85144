import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';

import { buildMapStyle } from './mapStyle';
import type { MapPalette } from './palettes';

setWorkerUrl(workerUrl);

export function createMap(
  container: HTMLElement,
  palette: MapPalette
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: buildMapStyle(palette),
    attributionControl: false,
    fadeDuration: 0,
    minZoom: 4,
    maxZoom: 18,
    renderWorldCopies: false,
    trackResize: false,
  });

  // The stack gives a covered screen a size of 0. On a phone it keeps its size.
  const resizeObserver = new ResizeObserver(() => {
    const canvas = map.getCanvas();
    const hasNewSize =
      container.clientWidth !== canvas.clientWidth ||
      container.clientHeight !== canvas.clientHeight;
    if (hasNewSize) {
      map.resize();
    }
  });
  resizeObserver.observe(container);
  map.on('remove', () => resizeObserver.disconnect());

  // Screenshots wait until no element has data-drawing.
  const setDrawing = (isDrawing: boolean) =>
    container.toggleAttribute('data-drawing', isDrawing);
  setDrawing(true);
  map.on('movestart', () => setDrawing(true));
  map.on('dataloading', () => setDrawing(true));
  map.on('idle', () => setDrawing(false));
  return map;
}
