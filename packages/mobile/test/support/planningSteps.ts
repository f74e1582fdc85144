import { fireEvent, screen, within } from '@testing-library/react-native';

import type { RoutePlan } from '../../src/domain/apiTypes';
import { addRecentPlace } from '../../src/domain/place';
import type { ScoredRoute } from '../../src/domain/routes/scoredRoute';
import { recentPlacesRecord } from '../../src/services/storage/recentPlacesRecord';
import { buildGeocodedPlace, buildRoutePlan } from './builders';
import { createFakeServices, type FakeServices } from './fakeServices';
import { advanceTime, renderApp } from './renderApp';
import { buildScoredRoute, buildSegments } from './routeBuilders';
import { seedRecord, seedVehicle } from './storedRecords';

/** Longer than every debounce of the planning screens. */
export const SETTLE_MS = 300;

export const FASTEST_ROUTE = buildScoredRoute({
  durationMin: 9,
  score: 52,
  tightM: 640,
  segments: buildSegments(
    { score: 90, lengthM: 360, reasons: ['steep'], gradientPercent: 14 },
    {
      score: 30,
      lengthM: 640,
      streetName: 'Via Timeo',
      reasons: ['oncoming_narrow', 'alley_likely'],
      widthM: 2.7,
      widthSource: 'measured',
    }
  ),
});
export const COMFORT_ROUTE = buildScoredRoute({
  detourM: -500,
  durationMin: 13,
  score: 86,
});
export const MAIN_ROUTE = buildScoredRoute({
  detourM: 800,
  durationMin: 15,
  score: 74,
  candidate: { majorRoadShare: 0.9 },
});
export const THREE_ROUTES = [FASTEST_ROUTE, COMFORT_ROUTE, MAIN_ROUTE];

function mockRoutes(
  services: FakeServices,
  routes: ScoredRoute[],
  planFields?: Partial<RoutePlan>
) {
  services.routeSource.planRoutes.mockResolvedValue(
    buildRoutePlan({
      candidates: routes.map(route => route.candidate),
      ...planFields,
    })
  );
  services.routeScorer.scoreRoutes.mockResolvedValue(
    routes.map(route => route.score)
  );
}

/** A phone with a van and the recent destination "Teatro Antico". */
export function createPlanningServices(
  options?: Parameters<typeof createFakeServices>[0]
) {
  const services = createFakeServices(options);
  const place = buildGeocodedPlace({ id: 'theatre', label: 'Teatro Antico' });
  seedVehicle(services);
  seedRecord(
    services,
    recentPlacesRecord,
    addRecentPlace([], place, new Date())
  );
  mockRoutes(services, THREE_ROUTES);
  return services;
}

/** Presses the last match, then waits for the requests that this starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(SETTLE_MS);
}

export async function openComparison(services = createPlanningServices()) {
  await renderApp(services);
  await pressButton(/Teatro Antico/);
  return services;
}

export function openComparisonOf(
  routes: ScoredRoute[],
  planFields?: Partial<RoutePlan>
) {
  const services = createPlanningServices();
  mockRoutes(services, routes, planFields);
  return openComparison(services);
}

export function getCard(name: string) {
  return within(screen.getByLabelText(name));
}

export function queryStartButtons() {
  return screen.queryAllByRole('button', { name: /^Start / });
}
