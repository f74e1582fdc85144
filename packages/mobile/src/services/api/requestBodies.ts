// Bodies are built field by field: a caller may pass a whole Vehicle or Place,
// whose name and id must not leave the phone.
import type { Bounds, Position } from '../../domain/apiTypes';
import type { DrivingProfile, RouteQuery, ScoreQuery } from '../services';
import type * as Api from './generated/types.gen';
import { encodePolyline } from './polyline';

export function buildRoutesRequest(query: RouteQuery): Api.RoutesRequest {
  return {
    ...pickProfile(query),
    origin: {
      ...pickPosition(query.origin),
      headingDeg: query.origin.headingDeg,
    },
    destination: pickPosition(query.destination),
    avoidSegmentIds: query.avoidSegmentIds,
    language: query.language,
  };
}

export function buildScoreRequest(query: ScoreQuery): Api.ScoreRequest {
  return {
    ...pickProfile(query),
    routes: query.routes.map(({ id, geometry }) => ({
      id,
      geometry: encodePolyline(geometry),
    })),
    modelVersion: query.modelVersion,
  };
}

export function buildGeocodeRequest(
  query: string,
  biasLocation: Position | null
): Api.GeocodeRequest {
  return { query, biasLocation: biasLocation && pickPosition(biasLocation) };
}

export function buildRoadsRequest(
  bounds: Bounds,
  profile: DrivingProfile
): Api.RoadsRequest {
  return { ...pickProfile(profile), bounds };
}

function pickPosition({ lat, lng }: Position): Position {
  return { lat, lng };
}

function pickProfile({ vehicle, preferences }: DrivingProfile): DrivingProfile {
  const { widthMirrorsM, heightM, weightT, turningCircleM } = vehicle;
  return {
    vehicle: { widthMirrorsM, heightM, weightT, turningCircleM },
    preferences,
  };
}
