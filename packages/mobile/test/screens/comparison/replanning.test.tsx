import { screen, userEvent } from '@testing-library/react-native';

import { toPosition } from '../../../src/domain/geo';
import {
  buildCoverage,
  buildLocationFix,
  buildPoint,
  buildRoutePlan,
} from '../../support/builders';
import {
  createPlanningServices,
  openComparison,
  pressButton,
  queryStartButtons,
  SETTLE_MS,
} from '../../support/planningSteps';
import { advanceTime } from '../../support/renderApp';

async function switchToMotorhome() {
  await pressButton(/^Vehicle:/);
  await pressButton(/^Motorhome/);
}

it('replans for another vehicle', async () => {
  const { routeSource } = await openComparison();

  await switchToMotorhome();

  expect(routeSource.planRoutes.mock.lastCall).toMatchObject([
    { vehicle: { widthMirrorsM: 2.7 } },
  ]);
});

it("offers none of the previous vehicle's routes while it replans", async () => {
  const services = await openComparison();
  services.routeSource.planRoutes.mockReturnValue(new Promise(() => {}));

  await switchToMotorhome();

  expect(
    screen.getByText('Checking roads for your motorhome…')
  ).toBeOnTheScreen();
  expect(queryStartButtons()).toHaveLength(0);
  expect(services.getMapProps().lines).toEqual([]);
});

it('ignores a slow reply for the previous vehicle', async () => {
  const replyDelayMs = 5000;
  const services = createPlanningServices();
  services.routeSource.planRoutes
    .mockReturnValueOnce(
      new Promise(resolve =>
        setTimeout(() => resolve(buildRoutePlan()), replyDelayMs)
      )
    )
    .mockReturnValue(new Promise(() => {}));
  await openComparison(services);
  await switchToMotorhome();

  await advanceTime(replyDelayMs);

  expect(services.routeScorer.scoreRoutes).toHaveBeenCalledTimes(1);
  expect(queryStartButtons()).toHaveLength(0);
});

it('replans once for several changed preferences', async () => {
  const { routeSource } = await openComparison();

  await pressButton('Preferences');
  await userEvent.press(screen.getByRole('switch', { name: /Avoid narrow/ }));
  await userEvent.press(screen.getByRole('switch', { name: /Avoid steep/ }));
  await pressButton('Back');

  expect(routeSource.planRoutes.mock.calls.slice(1)).toMatchObject([
    [{ preferences: { avoidNarrow: true, avoidSteep: true } }],
  ]);
});

it('replans for a new modelVersion', async () => {
  const { coverageSource, routeScorer } = await openComparison();
  coverageSource.getCoverage.mockResolvedValue(
    buildCoverage({ modelVersion: '2' })
  );

  await coverageSource.emitModelVersion('2');
  await advanceTime(SETTLE_MS);

  expect(routeScorer.scoreRoutes).toHaveBeenCalledTimes(2);
});

it('replans with the start and destination swapped', async () => {
  const { routeSource } = await openComparison();

  await pressButton('Swap start and destination');

  expect(routeSource.planRoutes.mock.lastCall).toMatchObject([
    {
      origin: toPosition(buildPoint(0, 1000)),
      destination: toPosition(buildPoint()),
    },
  ]);
});

it('neither replans nor redraws on a location fix', async () => {
  const services = await openComparison();
  const { lines, camera } = services.getMapProps();

  await services.locationSource.emitFix(
    buildLocationFix(toPosition(buildPoint(5, 30)))
  );
  await advanceTime(SETTLE_MS);

  expect(services.routeSource.planRoutes).toHaveBeenCalledTimes(1);
  expect(services.getMapProps().lines).toBe(lines);
  expect(services.getMapProps().camera).toBe(camera);
});

it('replans once the driver is far from the planned start', async () => {
  const { locationSource, routeSource } = await openComparison();
  const origin = toPosition(buildPoint(400, 0));

  await locationSource.emitFix(buildLocationFix(origin));
  await advanceTime(SETTLE_MS);

  expect(routeSource.planRoutes.mock.calls.slice(1)).toMatchObject([
    [{ origin }],
  ]);
});

it('waits for the first location fix', async () => {
  const { locationSource } = await openComparison(
    createPlanningServices({ location: null })
  );
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

  await locationSource.emitFix(buildLocationFix());
  await advanceTime(SETTLE_MS);

  expect(queryStartButtons()).toHaveLength(3);
});

it('asks for a start when the first fix fails', async () => {
  const { locationSource } = await openComparison(
    createPlanningServices({ location: null })
  );

  await locationSource.emitError('unavailable');

  expect(
    screen.getByRole('button', { name: 'Change start' })
  ).toBeOnTheScreen();
});
