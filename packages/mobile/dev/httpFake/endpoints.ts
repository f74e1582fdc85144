// Requests and replies are both checked against the generated schemas.
import * as schemas from '../../src/services/api/generated/zod.gen';
import { encodePolyline } from '../../src/services/api/polyline';
import { buildCoverage, buildRoutePlan } from '../../test/support/builders';
import { buildScores, CANDIDATES, PLACES, SUGGESTIONS } from './cannedData';

/** Maps "METHOD /path" to a function from request body to reply body. */
export const CANNED_ENDPOINTS = new Map<string, (body: unknown) => unknown>([
  ['POST /geocode', searchPlaces],
  ['POST /routes', planRoutes],
  ['POST /score', scoreRoutes],
  ['POST /roads', listRoads],
  ['GET /coverage', getCoverage],
  ['GET /dev/suggestions', () => SUGGESTIONS],
  ['POST /dev/base-map', () => ({ type: 'FeatureCollection', features: [] })],
]);

const COVERAGE = buildCoverage({ isSample: true });
const { modelVersion } = COVERAGE;

function searchPlaces(body: unknown) {
  const query = schemas.zGeocodeRequest.parse(body).query.toLowerCase();
  const places = PLACES.filter(({ label, town }) =>
    `${label}, ${town}`.toLowerCase().includes(query)
  );
  return schemas.zGeocodeResponse.parse({ places });
}

function planRoutes(body: unknown) {
  schemas.zRoutesRequest.parse(body);
  const candidates = CANDIDATES.map(candidate => ({
    ...candidate,
    geometry: encodePolyline(candidate.geometry),
  }));
  return schemas.zRoutesResponse.parse({ ...buildRoutePlan(), candidates });
}

function scoreRoutes(body: unknown) {
  const { routes, vehicle } = schemas.zScoreRequest.parse(body);
  const scores = buildScores(
    routes.map(({ id }) => id),
    vehicle
  );
  return schemas.zScoreResponse.parse({ scores, modelVersion });
}

function listRoads(body: unknown) {
  schemas.zRoadsRequest.parse(body);
  return schemas.zRoadsResponse.parse({ roads: [], modelVersion });
}

function getCoverage() {
  const areas = COVERAGE.areas.map(area => ({
    ...area,
    outlines: area.outlines.map(encodePolyline),
  }));
  return schemas.zCoverageResponse.parse({ ...COVERAGE, areas });
}
