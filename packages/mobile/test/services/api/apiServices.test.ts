import { AxiosError } from 'axios';

import { createApiServices } from '../../../src/services/api/apiServices';
import { createHttpClient } from '../../../src/services/api/httpClient';
import { preferencesRecord } from '../../../src/services/storage/preferencesRecord';
import {
  buildCandidate,
  buildCoverage,
  buildGeocodedPlace,
  buildLocationFix,
  buildRoutePlan,
  buildRouteScore,
} from '../../support/builders';
import { buildVehicle } from '../../support/storedRecords';

const ENCODED_LINE = 'oi|cfA_stbZo}@_|B';
const LINE: [number, number][] = [
  [14.216, 37.305],
  [14.218, 37.306],
];

const PROFILE = {
  vehicle: buildVehicle(),
  preferences: preferencesRecord.defaultValue,
};
const ROUTE_QUERY = {
  ...PROFILE,
  origin: buildLocationFix(),
  destination: buildGeocodedPlace(),
  language: 'en' as const,
};
const SCORE_QUERY = {
  ...PROFILE,
  routes: [buildCandidate({ geometry: LINE })],
  modelVersion: null,
};
const SCORE_RESPONSE = {
  data: { scores: [buildRouteScore()], modelVersion: '1' },
};

const TIMEOUT = new AxiosError('', AxiosError.ETIMEDOUT);
const NETWORK_FAILURE = new AxiosError('', AxiosError.ERR_NETWORK);

function buildRefusal(status: number) {
  return Object.assign(new AxiosError(), { response: { status } });
}

function buildRoutesResponse(geometry = ENCODED_LINE) {
  return {
    data: {
      ...buildRoutePlan(),
      candidates: [{ ...buildCandidate(), geometry }],
    },
  };
}

function setUpApi() {
  const client = createHttpClient('https://largo.invalid');
  const sendRequest = jest.fn();
  client.defaults.adapter = sendRequest;
  const getRequestBody = () => JSON.parse(sendRequest.mock.lastCall[0].data);
  return { ...createApiServices(client), sendRequest, getRequestBody };
}

describe('planRoutes', () => {
  it('decodes geometry to longitude and latitude', async () => {
    const { routeSource, sendRequest } = setUpApi();
    sendRequest.mockResolvedValue(buildRoutesResponse());

    const plan = await routeSource.planRoutes(ROUTE_QUERY);

    expect(plan.candidates[0].geometry).toEqual(LINE);
  });

  it('sends no name or id of the vehicle or destination', async () => {
    const { routeSource, sendRequest, getRequestBody } = setUpApi();
    sendRequest.mockResolvedValue(buildRoutesResponse());

    await routeSource.planRoutes(ROUTE_QUERY);

    const { vehicle, destination } = getRequestBody();
    expect(Object.keys(destination)).toEqual(['lat', 'lng']);
    expect(Object.keys(vehicle)).toEqual([
      'widthMirrorsM',
      'heightM',
      'weightT',
      'turningCircleM',
    ]);
  });

  it.each([
    [{ kind: 'timeout', status: null }, TIMEOUT],
    [{ kind: 'network', status: null }, NETWORK_FAILURE],
    [{ kind: 'refused', status: 503 }, buildRefusal(503)],
  ])('rejects with %j and does not retry', async (expectedError, failure) => {
    const { routeSource, sendRequest } = setUpApi();
    sendRequest.mockRejectedValue(failure);

    await expect(routeSource.planRoutes(ROUTE_QUERY)).rejects.toMatchObject(
      expectedError
    );
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a captive portal page', { data: '<html>Sign in</html>' }],
    ['a candidate with no geometry', buildRoutesResponse('')],
  ])('rejects %s as malformed', async (_description, response) => {
    const { routeSource, sendRequest } = setUpApi();
    sendRequest.mockResolvedValue(response);

    await expect(routeSource.planRoutes(ROUTE_QUERY)).rejects.toMatchObject({
      kind: 'malformed',
    });
  });
});

describe('scoreRoutes', () => {
  it('sends only the id and encoded geometry of each route', async () => {
    const { routeScorer, sendRequest, getRequestBody } = setUpApi();
    sendRequest.mockResolvedValue(SCORE_RESPONSE);

    await routeScorer.scoreRoutes(SCORE_QUERY);

    expect(getRequestBody().routes).toEqual([
      { id: 'route-1', geometry: ENCODED_LINE },
    ]);
  });

  it.each([
    ['a timeout', TIMEOUT],
    ['a 422', buildRefusal(422)],
    ['a 500', buildRefusal(500)],
  ])('retries after %s', async (_description, failure) => {
    const { routeScorer, sendRequest } = setUpApi();
    sendRequest
      .mockRejectedValueOnce(failure)
      .mockResolvedValue(SCORE_RESPONSE);

    expect(await routeScorer.scoreRoutes(SCORE_QUERY)).toEqual([
      buildRouteScore(),
    ]);
  });

  it('rejects after two attempts with a timeout of 8 s each', async () => {
    const { routeScorer, sendRequest } = setUpApi();
    sendRequest.mockRejectedValue(TIMEOUT);

    await expect(routeScorer.scoreRoutes(SCORE_QUERY)).rejects.toMatchObject({
      kind: 'timeout',
    });
    const timeoutsMs = sendRequest.mock.calls.map(([{ timeout }]) => timeout);
    expect(timeoutsMs).toEqual([8_000, 8_000]);
  });
});

it('decodes the outlines of coverage areas', async () => {
  const { coverageSource, sendRequest } = setUpApi();
  const coverage = buildCoverage();
  const areas = [{ ...coverage.areas[0], outlines: [ENCODED_LINE] }];
  sendRequest.mockResolvedValue({ data: { ...coverage, areas } });

  const result = await coverageSource.getCoverage();

  expect(result.areas[0].outlines).toEqual([LINE]);
});

it('decodes the geometry of overlay roads', async () => {
  const { coverageSource, sendRequest } = setUpApi();
  const bounds = { west: 14, south: 37, east: 15, north: 38 };
  const roads = [{ band: 'good', geometry: ENCODED_LINE }];
  sendRequest.mockResolvedValue({ data: { roads, modelVersion: '1' } });

  expect(await coverageSource.getRoads(bounds, PROFILE)).toEqual([
    { band: 'good', geometry: LINE },
  ]);
});
