// Geometry is stored as an encoded polyline, a fifth of its size as JSON.
import { z } from 'zod';

import type { LngLat } from '../../domain/apiTypes';
import {
  zArrivalPoint,
  zCandidateRoute,
  zRoutesResponse,
} from '../api/generated/zod.gen';
import { decodePolyline, encodePolyline } from '../api/polyline';

const geometryCodec = z.codec(
  z.string(),
  z.custom<LngLat[]>(points => Array.isArray(points) && points.length >= 2),
  { decode: decodePolyline, encode: encodePolyline }
);

export const candidateCodec = zCandidateRoute.extend({
  geometry: geometryCodec,
});

export const arrivalPointCodec = zArrivalPoint.extend({
  walkGeometry: geometryCodec.nullable(),
});

export const routePlanCodec = zRoutesResponse.extend({
  candidates: z.array(candidateCodec),
  arrivalPoint: arrivalPointCodec.nullable(),
});
