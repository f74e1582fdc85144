import type { Bounds, LngLat } from '../../../domain/apiTypes';
import { addOffset, getBounds, getCenter, toLngLat } from '../../../domain/geo';
import { getStretchPoints } from '../../../domain/routes/segmentGroups';
import { getWalk } from '../../../domain/guidance/itinerary';
import type { Comparison } from '../../../hooks/planning/useComparison';

/** Keeps the streets around a short stretch or a single point in view. */
const MIN_RADIUS_M = 60;

/** `points` must not be empty. */
export function getCameraBounds(points: LngLat[]): Bounds {
  const bounds = getBounds(points);
  const center = getCenter(bounds);
  return getBounds([
    [bounds.west, bounds.south],
    [bounds.east, bounds.north],
    addOffset(center, [-MIN_RADIUS_M, -MIN_RADIUS_M]),
    addOffset(center, [MIN_RADIUS_M, MIN_RADIUS_M]),
  ]);
}

export function getFocusedPoints({
  trip,
  options,
  selected,
  isExplaining,
  focus,
}: Comparison): LngLat[] {
  if (typeof focus === 'object') {
    return getStretchPoints(selected.route, focus);
  }
  const { origin, destination } = trip.query;
  const endPoints = [
    toLngLat(destination),
    ...(getWalk(trip.plan)?.walkGeometry ?? []),
  ];
  if (focus === 'walk') {
    return endPoints;
  }
  const geometries = (isExplaining ? [selected] : options).map(
    ({ route }) => route.candidate.geometry
  );
  return endPoints.concat([toLngLat(origin)], ...geometries);
}
