import { z } from 'zod';

import {
  zCoverageArea,
  zCoverageResponse,
  zOverlayRoad,
  zRoadsResponse,
  zScoreResponse,
} from './generated/zod.gen';
import { polylineCodec, routePlanCodec } from './routeCodecs';

// These two are compiled because a long trip has thousands of segments.
export const routePlanSchema = z.compile(routePlanCodec);
export const routeScoresSchema = z.compile(zScoreResponse);

export const overlayRoadsSchema = zRoadsResponse.extend({
  roads: z.array(zOverlayRoad.extend({ geometry: polylineCodec })),
});

export const coverageSchema = zCoverageResponse.extend({
  areas: z.array(zCoverageArea.extend({ outlines: z.array(polylineCodec) })),
});
