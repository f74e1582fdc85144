import type { AxiosInstance } from 'axios';

import type {
  ApiServices,
  CoverageSource,
  Geocoder,
  RouteScorer,
  RouteSource,
  SharingApi,
} from '../services';
import { zGeocodeResponse } from './generated/zod.gen';
import { parseResponse } from './httpClient';
import { watchModelVersion } from './modelVersionSocket';
import {
  buildGeocodeRequest,
  buildRoadsRequest,
  buildRoutesRequest,
  buildScoreRequest,
} from './requestBodies';
import {
  coverageSchema,
  overlayRoadsSchema,
  routePlanSchema,
  routeScoresSchema,
} from './responseSchemas';

export function createApiServices(client: AxiosInstance): ApiServices {
  return {
    geocoder: createGeocoder(client),
    routeSource: createRouteSource(client),
    routeScorer: createRouteScorer(client),
    coverageSource: createCoverageSource(client),
    sharingApi: createSharingApi(client),
  };
}

function createGeocoder(client: AxiosInstance): Geocoder {
  return {
    async searchPlaces(query, biasLocation) {
      const body = buildGeocodeRequest(query, biasLocation);
      const response = await client.post('/geocode', body);
      return parseResponse(zGeocodeResponse, response).places;
    },
  };
}

function createRouteSource(client: AxiosInstance): RouteSource {
  return {
    async planRoutes(query) {
      const response = await client.post('/routes', buildRoutesRequest(query));
      return parseResponse(routePlanSchema, response);
    },
  };
}

function createRouteScorer(client: AxiosInstance): RouteScorer {
  return {
    scoreRoutes(query) {
      const body = buildScoreRequest(query);
      const requestScores = async () => {
        const response = await client.post('/score', body);
        return parseResponse(routeScoresSchema, response).scores;
      };
      // Any failure, a refusal included, gets exactly one retry.
      return requestScores().catch(requestScores);
    },
  };
}

function createCoverageSource(client: AxiosInstance): CoverageSource {
  const socketUrl = client.getUri({ url: '/updates' }).replace(/^http/, 'ws');
  return {
    async getCoverage() {
      return parseResponse(coverageSchema, await client.get('/coverage'));
    },
    async getRoads(bounds, profile) {
      const body = buildRoadsRequest(bounds, profile);
      const response = await client.post('/roads', body);
      return parseResponse(overlayRoadsSchema, response).roads;
    },
    watchModelVersion: listener => watchModelVersion(socketUrl, listener),
  };
}

function createSharingApi(client: AxiosInstance): SharingApi {
  return {
    async sendReport(report) {
      await client.post('/reports', report);
    },
    async sendTrip(trip) {
      await client.post('/trips', trip);
    },
    async deleteInstall(installId) {
      await client.delete(`/installs/${encodeURIComponent(installId)}`);
    },
  };
}
