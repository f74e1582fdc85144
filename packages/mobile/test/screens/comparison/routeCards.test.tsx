import { screen, userEvent } from '@testing-library/react-native';

import { toPosition } from '../../../src/domain/geo';
import {
  buildPoint,
  buildScoredSegment,
  buildRestriction,
} from '../../support/builders';
import {
  COMFORT_ROUTE,
  createPlanningServices,
  FASTEST_ROUTE,
  getCard,
  MAIN_ROUTE,
  openComparison,
  openComparisonOf,
  pressButton,
  queryStartButtons,
  THREE_ROUTES,
} from '../../support/planningSteps';
import {
  buildExcludedRoute,
  buildScoredRoute,
} from '../../support/routeBuilders';

describe('cards', () => {
  it('shows the time, distance, score, tight length and confidence', async () => {
    await openComparison();

    expect(screen.getByLabelText('Fastest')).toHaveTextContent(
      /9 min1.0 km52Fair640 m tightHigh confidence/
    );
    expect(screen.getByLabelText('Comfort')).toHaveTextContent(
      /13 min1.4 km · \+4 min86Good0 m tight/
    );
    expect(screen.getByLabelText('Main roads')).toHaveTextContent(
      /15 min1.9 km · \+6 min74Good/
    );
  });

  it('selects Comfort first', async () => {
    await openComparison();

    expect(getCard('Comfort').getByRole('radio')).toBeChecked();
  });

  it('draws the selected route on top', async () => {
    const services = await openComparison();

    await userEvent.press(getCard('Main roads').getByRole('radio'));

    expect(services.getMapProps().lines.at(-1)?.coordinates).toEqual(
      MAIN_ROUTE.candidate.geometry
    );
  });

  it("starts a card's own route even when another is selected", async () => {
    const services = await openComparison();

    await pressButton('Start Main roads');

    expect(services.guidanceRuntime.start).toHaveBeenCalled();
    expect(services.getMapProps().lines[0].coordinates).toEqual(
      MAIN_ROUTE.candidate.geometry
    );
  });

  it('says "Same as Fastest" for identical routes', async () => {
    await openComparisonOf([FASTEST_ROUTE]);

    expect(screen.getAllByText('Same as Fastest')).toHaveLength(2);
  });

  it('names the limit of an excluded route and offers no Start', async () => {
    await openComparisonOf([buildExcludedRoute(), COMFORT_ROUTE]);

    expect(screen.getByLabelText('Fastest')).toHaveTextContent(
      /No legal route fits your vehicle.*Porta Messina1.7 m height limitYours is 2.55 m/
    );
    expect(getCard('Fastest').queryByText('Start')).toBeNull();
  });

  it('offers no Start when every route is excluded', async () => {
    await openComparisonOf([buildExcludedRoute()]);

    expect(screen.getAllByText('Excluded')).toHaveLength(3);
    expect(queryStartButtons()).toHaveLength(0);
  });

  it('marks a low-confidence route as a guess and outlines the coverage', async () => {
    const route = buildScoredRoute({
      confidence: 'low',
      tightM: 900,
      unknownLengthM: 880,
    });

    const services = await openComparisonOf([route]);

    expect(screen.getByLabelText('Comfort')).toHaveTextContent(
      /Guess900 m tight880 m assumed: no\sdataLow confidence/
    );
    expect(screen.getByText(/Most roads here have no data/)).toBeOnTheScreen();
    expect(services.getMapProps().areas).toHaveLength(1);
  });

  it('follows an Italian phone', async () => {
    const services = await openComparison(
      createPlanningServices({ locale: 'it-IT' })
    );

    expect(screen.getByLabelText('Veloce')).toHaveTextContent(
      /1,0 km.*640 m stretti/
    );
    expect(services.routeSource.planRoutes.mock.lastCall).toMatchObject([
      { language: 'it' },
    ]);
  });
});

describe('notices', () => {
  it('warns of a marginal road on its card', async () => {
    await openComparisonOf([
      buildScoredRoute({ candidate: { warnings: ['marginal_road'] } }),
      COMFORT_ROUTE,
    ]);

    expect(getCard('Fastest').getByText('Barely fits')).toBeOnTheScreen();
    expect(getCard('Comfort').queryByText('Barely fits')).toBeNull();
  });

  it('warns of a road that is narrow by its estimated width', async () => {
    const lane = buildScoredSegment({
      reasons: ['narrow'],
      widthSource: 'estimated',
    });

    await openComparisonOf([
      buildScoredRoute({ segments: [lane] }),
      COMFORT_ROUTE,
    ]);

    expect(getCard('Fastest').getByText('Likely narrow')).toBeOnTheScreen();
    expect(getCard('Comfort').queryByText('Likely narrow')).toBeNull();
  });

  it('warns of a start inside a closed zone', async () => {
    await openComparisonOf([
      buildScoredRoute({ candidate: { warnings: ['leaves_closed_zone'] } }),
    ]);

    expect(screen.getByText(/shortest way out/)).toBeOnTheScreen();
  });

  it('says where a moved start is', async () => {
    await openComparisonOf(THREE_ROUTES, {
      departurePoint: {
        ...toPosition(buildPoint()),
        reason: 'blocked_road',
        distanceM: 80,
        streetName: 'Via Etnea',
      },
    });

    expect(
      screen.getByText(
        /Starts 80 m away.*closed to your van. Join at Via Etnea/
      )
    ).toBeOnTheScreen();
  });

  it('names the car park and draws the walk', async () => {
    const walkGeometry = [buildPoint(0, 1000), buildPoint(280, 1000)];

    const services = await openComparisonOf(THREE_ROUTES, {
      arrivalPoint: {
        ...toPosition(walkGeometry[0]),
        kind: 'car_park',
        name: 'Parcheggio Lumbi',
        walkDistanceM: 280,
        walkDurationS: 240,
        walkGeometry,
        restriction: null,
      },
    });

    expect(
      screen.getByText('Park at Parcheggio Lumbi and walk 280 m.')
    ).toBeOnTheScreen();
    expect(services.getMapProps().lines.at(-1)?.coordinates).toEqual(
      walkGeometry
    );
  });
});

describe('no route', () => {
  it.each([
    ['origin_outside_region', 'The start is off our map', 'Change start'],
    [
      'destination_outside_region',
      'That place is off our map',
      'Change destination',
    ],
    ['not_connected', 'No road connects these places', 'Change destination'],
    ['blocked', 'No legal route fits your vehicle', 'Change destination'],
  ] as const)('explains %s', async (noRouteReason, title, action) => {
    await openComparisonOf([], { noRouteReason });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  it('names the blocking restriction with its hours', async () => {
    const blockingRestriction = buildRestriction({
      kind: 'zone',
      value: null,
      name: 'Centro',
      condition: 'Mo-Fr 08:00-20:00',
    });

    await openComparisonOf([], {
      noRouteReason: 'blocked',
      blockingRestriction,
    });

    expect(
      screen.getByText(
        /blocked at Centro. Limited traffic zone \(ZTL\) · Mo-Fr 08:00-20:00/
      )
    ).toBeOnTheScreen();
  });
});
