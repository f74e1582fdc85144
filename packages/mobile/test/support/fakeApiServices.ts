import { measureLine } from '../../src/domain/geo';
import { ApiError } from '../../src/services/apiError';
import type {
  CoverageSource,
  Geocoder,
  RouteScorer,
  RouteSource,
  ScoreQuery,
  SharingApi,
} from '../../src/services/services';
import {
  buildCoverage,
  buildGeocodedPlace,
  buildRoutePlan,
  buildRouteScore,
  buildScoredSegment,
} from './builders';
import { createEmitter } from './emitter';

type Endpoint = (...args: never[]) => Promise<unknown>;
type Reply<Method extends Endpoint> = Awaited<ReturnType<Method>>;

/** Each method is a Jest mock. Until overridden, it rejects while offline. */
export function createFakeApiServices(isOnline: () => boolean) {
  function mockEndpoint<Method extends Endpoint>(
    buildReply: (...args: Parameters<Method>) => Reply<Method>
  ) {
    return jest.fn(
      async (...args: Parameters<Method>): Promise<Reply<Method>> => {
        if (!isOnline()) {
          throw new ApiError('network');
        }
        return buildReply(...args);
      }
    );
  }

  const modelVersions = createEmitter<string>();
  return {
    geocoder: {
      searchPlaces: mockEndpoint<Geocoder['searchPlaces']>(() => [
        buildGeocodedPlace(),
      ]),
    },
    routeSource: {
      planRoutes: mockEndpoint<RouteSource['planRoutes']>(() =>
        buildRoutePlan()
      ),
    },
    routeScorer: {
      scoreRoutes: mockEndpoint<RouteScorer['scoreRoutes']>(buildScores),
    },
    coverageSource: {
      getCoverage: mockEndpoint<CoverageSource['getCoverage']>(buildCoverage),
      getRoads: mockEndpoint<CoverageSource['getRoads']>(() => []),
      watchModelVersion: modelVersions.subscribe,
      emitModelVersion: modelVersions.emit,
      getWatcherCount: modelVersions.getListenerCount,
    },
    sharingApi: {
      sendReport: mockEndpoint<SharingApi['sendReport']>(() => {}),
      sendTrip: mockEndpoint<SharingApi['sendTrip']>(() => {}),
      deleteInstall: mockEndpoint<SharingApi['deleteInstall']>(() => {}),
    },
  };
}

function buildScores({ routes }: ScoreQuery) {
  return routes.map(({ id, geometry }) =>
    buildRouteScore({
      routeId: id,
      segments: [
        buildScoredSegment({
          toIdx: geometry.length - 1,
          lengthM: Math.round(measureLine(geometry).lengthM),
        }),
      ],
    })
  );
}
