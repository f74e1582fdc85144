import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';

import { DRAW_ON_DEMAND_KEY, drawOnDemand } from './drawOnDemand';
import { CALLOUT_BOX } from './labelLayers';
import { drawLandPattern, LAND_PATTERN_ID } from './landPattern';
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
  map.on('style.load', () => {
    map.addImage(LAND_PATTERN_ID, drawLandPattern(palette), { pixelRatio: 2 });
    map.addImage(
      CALLOUT_BOX.id,
      new ImageData(CALLOUT_BOX.width, CALLOUT_BOX.height)
    );
  });
  trackContainerSize(map);
  trackDrawing(map);
  if (sessionStorage.getItem(DRAW_ON_DEMAND_KEY) !== null) {
    drawOnDemand(map);
  }
  return map;
}

// The stack gives a covered screen a size of 0. On a phone it keeps its size.
function trackContainerSize(map: MapLibreMap): void {
  const container = map.getContainer();
  const canvas = map.getCanvas();
  const resizeObserver = new ResizeObserver(() => {
    if (
      container.clientWidth !== canvas.clientWidth ||
      container.clientHeight !== canvas.clientHeight
    ) {
      map.resize();
    }
  });
  resizeObserver.observe(container);
  map.on('remove', () => resizeObserver.disconnect());
}

// Screenshots wait until no element has data-drawing.
function trackDrawing(map: MapLibreMap): void {
  const setDrawing = (isDrawing: boolean) =>
    map.getContainer().toggleAttribute('data-drawing', isDrawing);
  setDrawing(true);
  map.on('movestart', () => setDrawing(true));
  map.on('dataloading', () => setDrawing(true));
  map.on('idle', () => setDrawing(false));
}
