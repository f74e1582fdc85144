// On the wire and in storage, geometry is an encoded polyline.
import { z } from 'zod';

import type { LngLat } from '../../domain/apiTypes';
import {
  zArrivalPoint,
  zCandidateRoute,
  zRoutesResponse,
} from './generated/zod.gen';
import { decodePolyline, encodePolyline } from './polyline';

export const polylineCodec = z.codec(z.string(), z.custom<LngLat[]>(), {
  decode: decodePolyline,
  encode: encodePolyline,
});

export const candidateCodec = zCandidateRoute.extend({
  geometry: polylineCodec.refine(points => points.length >= 2),
  steps: zCandidateRoute.shape.steps.min(2),
  segments: zCandidateRoute.shape.segments.min(1),
});

export const arrivalPointCodec = zArrivalPoint.extend({
  walkGeometry: polylineCodec.nullable(),
});

export const routePlanCodec = zRoutesResponse.extend({
  candidates: z.array(candidateCodec),
  arrivalPoint: arrivalPointCodec.nullable(),
});
