import type { RoutePlan } from '../../../src/domain/apiTypes';
import { getDriveStatus } from '../../../src/domain/guidance/driveStatus';
import { buildRoutePlan, buildRouteScore } from '../../support/builders';
import {
  buildRoute,
  CAR_PARK,
  driveAlong,
  emitTraces,
  standAt,
} from '../../support/drives';
import { startController } from '../../support/guidanceController';
import { buildExcludedRoute } from '../../support/routeBuilders';

const approach = driveAlong('0,400 0,500');
/** Its last fix ends 5 s of being more than 40 m past the turn. */
const missedTurn = driveAlong('0,515 0,595');
const newRoute = buildRoute('0,595 0,900 500,900 500,500', { id: 'new' });
const newPlan = buildRoutePlan({ candidates: [newRoute] });

function replyAfter(delayMs: number) {
  return () =>
    new Promise<RoutePlan>(resolve =>
      setTimeout(() => resolve(newPlan), delayMs)
    );
}

it('says "Rerouting" and follows the new, scored route', async () => {
  const { services, planRoutes, controller } = await startController();
  planRoutes.mockResolvedValue(newPlan);

  await emitTraces(services, approach, missedTurn);

  expect(services.speaker.getSpokenTexts()).toContain('Rerouting');
  expect(controller.getSnapshot().itinerary.route.score).toMatchObject({
    routeId: 'new',
    score: 80,
  });
  expect(getDriveStatus(controller.getSnapshot())).toBe('following');
});

it('sends the direction of travel, even after a stop', async () => {
  const { services, planRoutes } = await startController();

  await emitTraces(
    services,
    driveAlong('0,0 0,100 -50,100'),
    standAt('-50,100', 6)
  );

  expect(planRoutes.mock.calls[0][0].origin.headingDeg).toBeCloseTo(270);
});

it('selects the best score within the extra-time cap', async () => {
  const { services, planRoutes, getRouteId } = await startController();
  const options = [
    { id: 'fastest', durationS: 100, score: 40 },
    { id: 'comfort', durationS: 700, score: 70 },
    { id: 'over-cap', durationS: 701, score: 95 },
  ];
  planRoutes.mockResolvedValue(
    buildRoutePlan({
      candidates: options.map(option => ({ ...newRoute, ...option })),
    })
  );
  services.routeScorer.scoreRoutes.mockResolvedValue(
    options.map(({ id, score }) => buildRouteScore({ routeId: id, score }))
  );

  await emitTraces(services, approach, missedTurn);

  expect(getRouteId()).toBe('comfort');
});

it('treats every road of the new route as unknown if scoring fails', async () => {
  const { services, planRoutes, controller } = await startController();
  planRoutes.mockResolvedValue(newPlan);
  services.routeScorer.scoreRoutes.mockRejectedValue(new Error('timeout'));

  await emitTraces(services, approach, missedTurn);

  expect(controller.getSnapshot().itinerary.route.score).toMatchObject({
    routeId: 'new',
    score: 35,
  });
});

it('keeps the old route and says so if the new one is excluded', async () => {
  const { services, planRoutes, getRouteId } = await startController();
  planRoutes.mockResolvedValue(newPlan);
  services.routeScorer.scoreRoutes.mockResolvedValue([
    buildRouteScore({ routeId: 'new', excluded: true }),
  ]);

  await emitTraces(services, approach, missedTurn);

  expect(getRouteId()).toBe('route-1');
  expect(services.speaker.getSpokenTexts().at(-1)).toMatch(
    /^No other route fits/
  );
});

it('does not follow an excluded route when the scorer then fails', async () => {
  const { services, planRoutes, getRouteId } = await startController();
  planRoutes.mockResolvedValue(newPlan);
  services.routeScorer.scoreRoutes
    .mockResolvedValueOnce([buildExcludedRoute({ routeId: 'new' }).score])
    .mockRejectedValue(new Error('timeout'));

  await emitTraces(services, approach, missedTurn, driveAlong('0,600 0,900'));

  expect(planRoutes.mock.calls.length).toBeGreaterThan(1);
  expect(getRouteId()).toBe('route-1');
});

it('says when the new route ends with a walk', async () => {
  const { services, planRoutes } = await startController();
  planRoutes.mockResolvedValue({ ...newPlan, arrivalPoint: CAR_PARK });

  await emitTraces(services, approach, missedTurn);

  expect(services.speaker.getSpokenTexts()).toContain(
    'The new route ends with a walk of 300 metres'
  );
});

it('says when the driver has strayed into a closed zone', async () => {
  const { services, planRoutes } = await startController();
  planRoutes.mockResolvedValue(
    buildRoutePlan({
      candidates: [{ ...newRoute, warnings: ['leaves_closed_zone'] }],
    })
  );

  await emitTraces(services, approach, missedTurn);

  expect(services.speaker.getSpokenTexts().at(-1)).toMatch(/restricted road/);
});

describe('offline', () => {
  async function missTurnOffline() {
    const setup = await startController();
    await setup.services.connectivity.setOnline(false);
    await emitTraces(setup.services, approach, missedTurn);
    return setup;
  }

  it.each([
    { elapsedS: 9, requestCount: 1 },
    { elapsedS: 10, requestCount: 2 },
  ])(
    'has sent $requestCount after $elapsedS s',
    async ({ elapsedS, requestCount }) => {
      const { services, planRoutes } = await missTurnOffline();

      await emitTraces(services, standAt('0,600', elapsedS));

      expect(planRoutes).toHaveBeenCalledTimes(requestCount);
    }
  );

  it('does not announce its retries', async () => {
    const { services } = await missTurnOffline();
    services.speaker.speak.mockClear();

    await emitTraces(services, standAt('0,600', 30));

    expect(services.speaker.speak).not.toHaveBeenCalled();
  });

  it('takes the new route once a retry succeeds', async () => {
    const { services, planRoutes, getRouteId } = await missTurnOffline();
    planRoutes.mockResolvedValue(newPlan);

    await emitTraces(services, standAt('0,600', 10));

    expect(getRouteId()).toBe('new');
  });

  it('guides along the old route when the driver returns to it', async () => {
    const { services, controller } = await missTurnOffline();

    await emitTraces(services, driveAlong('0,590 0,500 50,500'));

    expect(getDriveStatus(controller.getSnapshot())).toBe('following');
  });
});

it('sends no second request while one is pending', async () => {
  const { services, planRoutes } = await startController();
  planRoutes.mockImplementation(replyAfter(60_000));

  await emitTraces(services, approach, missedTurn, standAt('0,600', 15));

  expect(planRoutes).toHaveBeenCalledTimes(1);
});

it('drops a reply that arrives after End', async () => {
  const { services, planRoutes, controller, getRouteId } =
    await startController();
  planRoutes.mockImplementation(replyAfter(3000));
  await emitTraces(services, approach, missedTurn);

  controller.endTrip();
  await jest.advanceTimersByTimeAsync(3000);

  expect(getRouteId()).toBe('route-1');
  expect(services.speaker.getSpokenTexts().at(-1)).toBe('Rerouting');
});
