import type { Map as MapLibreMap } from 'maplibre-gl';

/** While sessionStorage holds this key, new maps draw only on demand. */
export const DRAW_ON_DEMAND_KEY = 'drawMapOnDemand';
export const DRAW_EVENT = 'drawmap';

/**
 * Skips the GPU work of every frame, until the map's container receives
 * DRAW_EVENT. Software WebGL is slow, and a screenshot needs only one frame.
 */
export function drawOnDemand(map: MapLibreMap): void {
  const context = map.getCanvas().getContext('webgl2')!;
  const drawingMethods = {
    clear: context.clear.bind(context),
    drawElements: context.drawElements.bind(context),
  };
  let isStale = false;

  function suspendDrawing() {
    const markStale = () => (isStale = true);
    Object.assign(context, { clear: markStale, drawElements: markStale });
    isStale = false;
  }

  suspendDrawing();
  map.getContainer().addEventListener(DRAW_EVENT, () => {
    if (isStale) {
      Object.assign(context, drawingMethods);
      map.redraw();
      suspendDrawing();
    }
  });
}
