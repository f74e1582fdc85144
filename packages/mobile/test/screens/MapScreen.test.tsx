import { act, screen } from '@testing-library/react-native';

import type { Bounds, OverlayRoad } from '../../src/domain/apiTypes';
import { getBounds, toPosition } from '../../src/domain/geo';
import {
  buildCoverage,
  buildLocationFix,
  buildPoint,
} from '../support/builders';
import type { FakeServices } from '../support/fakeServices';
import {
  createPlanningServices,
  pressButton,
  SETTLE_MS,
} from '../support/planningSteps';
import { advanceTime, renderApp } from '../support/renderApp';

const TOWN_BOUNDS = getBounds([buildPoint(-500, -500), buildPoint(500, 500)]);
const ROAD: OverlayRoad = {
  band: 'blocked',
  geometry: [buildPoint(), buildPoint(0, 90)],
};

async function moveMap(services: FakeServices, bounds: Bounds) {
  act(() => services.getMapProps().onViewportChange?.(bounds));
  await advanceTime(SETTLE_MS);
}

async function openMapWithRoads() {
  const services = createPlanningServices();
  services.coverageSource.getRoads.mockResolvedValue([ROAD]);
  await renderApp(services);
  await moveMap(services, TOWN_BOUNDS);
  return services;
}

describe('road overlay', () => {
  it('draws the roads of the viewport for the active vehicle', async () => {
    const services = await openMapWithRoads();

    expect(services.coverageSource.getRoads.mock.lastCall).toMatchObject([
      TOWN_BOUNDS,
      { vehicle: { widthMirrorsM: 2.3 } },
    ]);
    expect(services.getMapProps().lines).toMatchObject([
      { coordinates: ROAD.geometry },
    ]);
    expect(screen.getByText('Won’t fit')).toBeOnTheScreen();
  });

  it("removes the previous vehicle's roads until the new ones arrive", async () => {
    const services = await openMapWithRoads();
    services.coverageSource.getRoads.mockReturnValue(new Promise(() => {}));

    await pressButton(/^Vehicle:/);
    await pressButton(/^Motorhome/);

    expect(services.getMapProps().lines).toEqual([]);
  });

  it('requests no roads for a viewport the size of a province', async () => {
    const services = await openMapWithRoads();

    await moveMap(
      services,
      getBounds([buildPoint(), buildPoint(50_000, 50_000)])
    );

    expect(services.coverageSource.getRoads).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Zoom in to see road scores')).toBeOnTheScreen();
  });

  it('shows no scores offline', async () => {
    const services = await openMapWithRoads();

    await services.connectivity.setOnline(false);

    expect(services.getMapProps().lines).toEqual([]);
    expect(
      screen.getByText('You’re offline: no road scores')
    ).toBeOnTheScreen();
  });

  it('warns while the dataset is a sample', async () => {
    const services = createPlanningServices();
    services.coverageSource.getCoverage.mockResolvedValue(
      buildCoverage({ isSample: true })
    );

    await renderApp(services);

    expect(screen.getByText('Sample roads, not for driving')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  const laterFix = buildLocationFix(toPosition(buildPoint(300, 0)));

  it('stays on the first fix', async () => {
    const { services } = await renderApp(createPlanningServices());

    await services.locationSource.emitFix(laterFix);

    expect(services.getMapProps().camera).toMatchObject({
      center: buildPoint(),
    });
  });

  it('moves to the latest fix on recentre', async () => {
    const { services } = await renderApp(createPlanningServices());
    await services.locationSource.emitFix(laterFix);

    await pressButton('Show my location');

    expect(services.getMapProps().camera).toMatchObject({
      center: buildPoint(300, 0),
    });
  });

  it('moves to a town chosen in Settings', async () => {
    const { services } = await renderApp(
      createPlanningServices({ location: laterFix })
    );

    await pressButton('Settings');
    await pressButton(/Mazzarino/);

    expect(services.getMapProps().camera).toMatchObject({
      center: buildPoint(),
    });
  });
});

describe('location', () => {
  it('is not watched before a vehicle is saved', async () => {
    const { services } = await renderApp();

    expect(services.locationSource.getWatcherCount()).toBe(0);
  });

  it('can be allowed from the banner after a denial', async () => {
    const { services } = await renderApp(
      createPlanningServices({ location: 'denied' })
    );

    await pressButton('Allow');

    expect(services.locationSource.requestPermission).toHaveBeenCalled();
  });

  it('has its own banner when it is unavailable', async () => {
    await renderApp(createPlanningServices({ location: 'unavailable' }));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Can’t find your location/
    );
  });
});

it('plans a trip to a long-pressed point', async () => {
  const { services } = await renderApp(createPlanningServices());

  act(() => services.getMapProps().onLongPress?.(buildPoint(40, 900)));
  await advanceTime(SETTLE_MS);

  expect(
    screen.getByRole('button', { name: 'To: Dropped pin' })
  ).toBeOnTheScreen();
  expect(services.routeSource.planRoutes.mock.lastCall).toMatchObject([
    { destination: toPosition(buildPoint(40, 900)) },
  ]);
});
