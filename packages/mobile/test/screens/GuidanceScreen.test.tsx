import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildCoverage, buildHazard, buildPoint } from '../support/builders';
import {
  buildActiveTrip,
  buildRoute,
  CAR_PARK,
  driveAlong,
  emitTraces,
  LEFT_TURN,
  RIGHT_TURN,
  standAt,
} from '../support/drives';
import { createFakeServices } from '../support/fakeServices';
import { renderGuidance } from '../support/guidanceSteps';
import { advanceTime } from '../support/renderApp';
import { seedSharing } from '../support/storedRecords';

const PATH = '0,0 0,150 50,150 50,260';
const route = buildRoute(PATH, {
  turns: { 1: RIGHT_TURN, 2: LEFT_TURN },
  hazards: [buildHazard({ fromIdx: 2, toIdx: 3, widthM: 2.7 })],
});
const activeTrip = buildActiveTrip(route, { fastestTightM: 580 });

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

it('shows the next maneuver, the one after it and what remains', async () => {
  await renderGuidance(activeTrip);

  expect(screen.getByRole('summary')).toHaveTextContent(
    '150 mRight onto Via Bivona'
  );
  expect(screen.getByText('left onto Via Carini')).toBeOnTheScreen();
  expect(screen.getByText('300 m')).toBeOnTheScreen();
});

it('warns of a narrow road with the width to spare', async () => {
  await renderGuidance(activeTrip);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Narrow road in 200 mDown to 2.7 m wide · 0.4 m to spare'
  );
});

it('moves the camera for a fix without redrawing the polylines', async () => {
  const { services } = await renderGuidance(activeTrip);
  const before = services.getMapProps();

  await emitTraces(services, driveAlong('0,10 0,150 30,150'));

  expect(services.getMapProps().camera).toMatchObject({
    headingDeg: expect.closeTo(90),
  });
  expect(services.getMapProps().lines).toBe(before.lines);
});

it('leaves a panned map alone until Recentre', async () => {
  const { services, user } = await renderGuidance(activeTrip);
  const { camera, onUserPan } = services.getMapProps();

  act(() => onUserPan?.());
  await emitTraces(services, driveAlong('0,10 0,30'));
  expect(services.getMapProps().camera).toBe(camera);

  await user.press(getButton('Recentre'));
  expect(services.getMapProps().camera).not.toEqual(camera);
});

it('draws the raw position while off the route', async () => {
  const { services } = await renderGuidance(activeTrip);

  await emitTraces(services, standAt('-80,0'));

  expect(services.getMapProps().markers.at(-1)?.coordinate).toEqual(
    buildPoint(-80, 0)
  );
});

it('speaks nothing while muted', async () => {
  const { services, user } = await renderGuidance(activeTrip);
  await user.press(getButton('Mute voice'));
  services.speaker.speak.mockClear();

  await emitTraces(services, driveAlong('0,10 0,140'));

  expect(services.speaker.speak).not.toHaveBeenCalled();
});

it('clears the figures while rerouting', async () => {
  const { services } = await renderGuidance(activeTrip);
  services.routeSource.planRoutes.mockReturnValue(new Promise(() => {}));

  await emitTraces(services, standAt('-60,100', 6));

  expect(screen.getByText('Finding roads that fit your van')).toBeOnTheScreen();
  expect(screen.queryByText('300 m')).toBeNull();
});

it('says how far away the old route is when a reroute fails', async () => {
  const { services } = await renderGuidance(
    activeTrip,
    createFakeServices({ isOnline: false })
  );

  await emitTraces(services, standAt('-60,100', 6));

  expect(screen.getByText('No connection. Trying again')).toBeOnTheScreen();
  expect(screen.getByText('Your route is 60 m away')).toBeOnTheScreen();
});

it('avoids the chosen road with sharing off', async () => {
  const { services, user } = await renderGuidance(activeTrip);

  await user.press(getButton('Avoid this road'));
  await user.press(getButton('Avoid Via Bivona, after the next turn'));

  expect(services.routeSource.planRoutes).toHaveBeenCalledWith(
    expect.objectContaining({ avoidSegmentIds: ['segment-1'] })
  );
  expect(services.sharingApi.sendReport).not.toHaveBeenCalled();
});

it('attaches a report to the current segment', async () => {
  const services = createFakeServices();
  seedSharing(services);
  const { user } = await renderGuidance(activeTrip, services);
  await emitTraces(services, driveAlong('0,10 0,150 30,150'));

  await user.press(getButton('Report road'));
  await user.press(screen.getByRole('radio', { name: 'Blocked' }));
  await user.press(getButton('Send report'));
  await advanceTime(0);

  expect(services.sharingApi.sendReport).toHaveBeenCalledWith(
    expect.objectContaining({ segmentId: 'segment-1' })
  );
});

it('says so after 10 s without a fix, until the next one', async () => {
  const { services } = await renderGuidance(activeTrip);

  await advanceTime(10_000);
  expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();

  await emitTraces(services, standAt('0,0'));
  expect(screen.queryByText('GPS signal lost')).toBeNull();
});

it('offers to turn location on when it is denied', async () => {
  const { services, user } = await renderGuidance(
    activeTrip,
    createFakeServices({ location: 'denied' })
  );

  await user.press(getButton('Turn on location'));

  expect(services.locationSource.requestPermission).toHaveBeenCalled();
});

it('offers a route from the phone when the start is far away', async () => {
  const { services, user } = await renderGuidance(
    activeTrip,
    createFakeServices({ location: null })
  );
  await emitTraces(services, standAt('0,-12000'));

  await user.press(getButton('Route from here'));

  expect(services.routeSource.planRoutes.mock.calls[0][0].origin.lat).toBe(
    buildPoint(0, -12_000)[1]
  );
});

it('marks sample roads as not for driving', async () => {
  const services = createFakeServices();
  services.coverageSource.getCoverage.mockResolvedValue(
    buildCoverage({ isSample: true })
  );

  await renderGuidance(activeTrip, services);

  expect(screen.getByText('Sample roads, not for driving')).toBeOnTheScreen();
});

it('asks before the Android back button ends the trip', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { services } = await renderGuidance(activeTrip);

  act(
    () =>
      void addListener.mock.lastCall?.[1]({
        type: 'hardwareBackPress',
        timeStamp: 0,
      })
  );
  platform.restore();

  expect(screen.getByText('End this trip?')).toBeOnTheScreen();
  expect(services.guidanceRuntime.stop).not.toHaveBeenCalled();
});

describe('on arrival', () => {
  it('summarizes the trip', async () => {
    const { services } = await renderGuidance(activeTrip);

    await emitTraces(services, driveAlong(PATH));

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
    expect(
      screen.getByText('580 m less tight road than Fastest')
    ).toBeOnTheScreen();
  });

  it('shows the walk from the car park', async () => {
    const { services } = await renderGuidance(
      buildActiveTrip(route, { arrivalPoint: CAR_PARK })
    );

    await emitTraces(services, driveAlong(PATH));

    expect(screen.getByText('Walk 280 m · 4 min')).toBeOnTheScreen();
  });
});
