import { findAvoidableRoads } from '../../../src/domain/guidance/avoidableRoads';
import { getDriveStatus } from '../../../src/domain/guidance/driveStatus';
import { buildRoutePlan } from '../../support/builders';
import {
  buildRoute,
  driveAlong,
  emitTraces,
  RIGHT_TURN,
  standAt,
} from '../../support/drives';
import { startController } from '../../support/guidanceController';

const detour = buildRoute('0,400 0,900 500,900 500,500', { id: 'detour' });

async function avoidNextTurn(candidates = [detour]) {
  const setup = await startController();
  const { services, controller, planRoutes } = setup;
  planRoutes.mockResolvedValue(buildRoutePlan({ candidates }));
  await emitTraces(services, driveAlong('0,380 0,400'));
  controller.avoidRoad(
    findAvoidableRoads(controller.getSnapshot().guidance)[1]
  );
  await jest.advanceTimersByTimeAsync(0);
  return setup;
}

it('gets a route without the road at once', async () => {
  const { planRoutes, getRouteId } = await avoidNextTurn();

  expect(planRoutes.mock.calls[0][0].avoidSegmentIds).toEqual(['segment-1']);
  expect(getRouteId()).toBe('detour');
});

it('avoids the road in later reroutes', async () => {
  const { services, planRoutes } = await avoidNextTurn();

  await emitTraces(services, standAt('-60,400', 10));

  expect(planRoutes.mock.calls[1][0].avoidSegmentIds).toEqual(['segment-1']);
});

it('drops the reply to a request that was sent before the road was avoided', async () => {
  const { services, controller, planRoutes, getRouteId } =
    await startController();
  await emitTraces(services, driveAlong('0,380 0,400'));
  const road = findAvoidableRoads(controller.getSnapshot().guidance)[1];
  const plan = buildRoutePlan({ candidates: [detour] });
  planRoutes
    .mockReturnValueOnce(
      new Promise(resolve => setTimeout(() => resolve(plan), 1000))
    )
    .mockReturnValueOnce(new Promise(() => {}));
  await emitTraces(services, standAt('-60,400', 6));

  controller.avoidRoad(road);
  await jest.advanceTimersByTimeAsync(1000);

  expect(planRoutes).toHaveBeenCalledTimes(2);
  expect(getRouteId()).toBe('route-1');
});

describe('when no other route exists', () => {
  it('does not direct the driver into the road', async () => {
    const { services } = await avoidNextTurn([]);

    await emitTraces(services, driveAlong('0,410 0,490'));

    expect(services.speaker.getSpokenTexts()).not.toContain(
      RIGHT_TURN.instruction
    );
  });

  it('resumes directions if the driver keeps the route', async () => {
    const { services, controller } = await avoidNextTurn([]);

    controller.keepRoute();
    await emitTraces(services, driveAlong('0,410 0,490'));

    expect(services.speaker.getSpokenTexts()).toContain(RIGHT_TURN.instruction);
    expect(controller.getSnapshot().itinerary.avoidedSegmentIds).toEqual([]);
  });

  it('speaks a turn that came due before the driver kept the route', async () => {
    const { services, controller } = await avoidNextTurn([]);
    await emitTraces(services, driveAlong('0,410 0,470'));

    controller.keepRoute();
    await emitTraces(services, standAt('0,475'));

    expect(services.speaker.getSpokenTexts().at(-1)).toBe(
      RIGHT_TURN.instruction
    );
  });

  it('still arrives if the driver takes the road', async () => {
    const { services, controller } = await avoidNextTurn([]);

    await emitTraces(services, driveAlong('0,410 0,500 500,500'));

    expect(getDriveStatus(controller.getSnapshot())).toBe('arrived');
  });
});
