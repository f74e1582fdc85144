// The API's types as the app uses them: polylines are decoded. This is the
// only domain module that refers to the generated code, and only for types.
import type * as Api from '../services/api/generated/types.gen';

export type {
  AppliedLimit,
  AreaQuality,
  Bounds,
  CandidateSegment,
  DeparturePoint,
  GeocodedPlace,
  Hazard,
  Origin,
  PlaceKind,
  Position,
  Restriction,
  RouteScore,
  ScoredSegment,
  Step,
  VehicleDimensions,
} from '../services/api/generated/types.gen';

type Replace<Base, Fields> = Omit<Base, keyof Fields> & Fields;

export type LngLat = [lng: number, lat: number];
export type Language = NonNullable<Api.RoutesRequest['language']>;
export type Preferences = Required<Api.Preferences>;
export type RouteKind = Api.CandidateRoute['kind'];
export type SharedReport = Api.ReportRequest;
export type SharedTrip = Api.TripRequest;

export type CandidateRoute = Replace<
  Api.CandidateRoute,
  { geometry: LngLat[] }
>;
export type ArrivalPoint = Replace<
  Api.ArrivalPoint,
  { walkGeometry: LngLat[] | null }
>;
export type RoutePlan = Replace<
  Api.RoutesResponse,
  { candidates: CandidateRoute[]; arrivalPoint: ArrivalPoint | null }
>;
export type OverlayRoad = Replace<Api.OverlayRoad, { geometry: LngLat[] }>;
export type CoverageArea = Replace<Api.CoverageArea, { outlines: LngLat[][] }>;
export type Coverage = Replace<Api.CoverageResponse, { areas: CoverageArea[] }>;
