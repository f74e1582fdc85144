// The generated schemas, extended to decode polylines.
import type { Coverage, OverlayRoad, RoutePlan } from '../../domain/apiTypes';
import {
  zCoverageResponse,
  zRoadsResponse,
  zRoutesResponse,
} from './generated/zod.gen';
import { decodePolyline } from './polyline';

export const routePlanSchema = zRoutesResponse
  .transform(({ candidates, arrivalPoint, ...plan }): RoutePlan => ({
    ...plan,
    candidates: candidates.map(decodeGeometry),
    arrivalPoint: arrivalPoint && {
      ...arrivalPoint,
      walkGeometry: arrivalPoint.walkGeometry
        ? decodePolyline(arrivalPoint.walkGeometry)
        : null,
    },
  }))
  .refine(plan =>
    plan.candidates.every(
      ({ geometry, steps, segments }) =>
        geometry.length >= 2 && steps.length >= 2 && segments.length >= 1
    )
  );

export const overlayRoadsSchema = zRoadsResponse.transform(
  ({ roads }): OverlayRoad[] => roads.map(decodeGeometry)
);

export const coverageSchema = zCoverageResponse.transform(
  (coverage): Coverage => ({
    ...coverage,
    areas: coverage.areas.map(area => ({
      ...area,
      outlines: area.outlines.map(decodePolyline),
    })),
  })
);

function decodeGeometry<Item extends { geometry: string }>({
  geometry,
  ...fields
}: Item) {
  return { ...fields, geometry: decodePolyline(geometry) };
}
