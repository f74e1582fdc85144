import type { MapPadding } from '../../mapView';

const MIN_VISIBLE_HEIGHT = 60;

/** A map cannot fit bounds when its padding covers all of `mapHeight`. */
export function clampPadding(
  padding: MapPadding,
  mapHeight: number
): MapPadding {
  const maxBottom = Math.max(0, mapHeight - padding.top - MIN_VISIBLE_HEIGHT);
  return { ...padding, bottom: Math.min(padding.bottom, maxBottom) };
}
