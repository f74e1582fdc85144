import { screen } from '@testing-library/react-native';

import { buildRestriction } from '../../support/builders';
import {
  COMFORT_ROUTE,
  FASTEST_ROUTE,
  getCard,
  openComparison,
  openComparisonOf,
  pressButton,
  SETTLE_MS,
} from '../../support/planningSteps';
import { advanceTime } from '../../support/renderApp';
import {
  buildExcludedRoute,
  buildScoredRoute,
  buildSegments,
  UNKNOWN_SEGMENT,
} from '../../support/routeBuilders';

async function explainFastest() {
  const services = await openComparison();
  await pressButton('Why this route? Fastest');
  return services;
}

it('states what Comfort costs and what it spares', async () => {
  await openComparison();

  await pressButton('Why this route? Comfort');

  expect(
    screen.getByText(
      '4 minutes longer than Fastest, but it spares your van 640 m of tight road.'
    )
  ).toBeOnTheScreen();
});

it('lists the worst roads with their scores and reasons', async () => {
  await explainFastest();

  expect(screen.getByLabelText('Lowest-scoring roads')).toHaveTextContent(
    /30Via TimeoNo room to pass · Likely an alleyTight90Via RomaSteep, 14%Good/
  );
});

it('shows the clearance at the narrowest point, and its source', async () => {
  await explainFastest();

  expect(screen.getByText('0.4 m to spare')).toBeOnTheScreen();
  expect(screen.getByText('20 cm beside each mirror')).toBeOnTheScreen();
  expect(
    screen.getByText('Width measured between buildings')
  ).toBeOnTheScreen();
});

it("lists tight sections that add up to the card's figure", async () => {
  const segments = buildSegments(
    { score: 30, lengthM: 40, widthM: 2.7 },
    { ...UNKNOWN_SEGMENT, lengthM: 20 }
  );
  await openComparisonOf([buildScoredRoute({ tightM: 60, segments })]);

  await pressButton('Why this route? Fastest');

  expect(screen.getByLabelText('Tight sections')).toHaveTextContent(
    /60 m in totalVia RomaAt the start · 2.7 m wide, mapped40 mRoads with no data.*20 m$/
  );
});

it('shows the tight sections beyond the fifth on request', async () => {
  const segments = buildSegments(
    ...[...'ABCDEFG'].map(letter => ({
      score: 30,
      streetName: `Via ${letter}`,
    }))
  );
  await openComparisonOf([buildScoredRoute({ tightM: 700, segments })]);
  await pressButton('Why this route? Fastest');

  await pressButton(/2 more sections/);

  expect(screen.getByLabelText('Tight sections')).toHaveTextContent(
    /Via G.*100 m$/
  );
});

it('highlights a pressed road on the map', async () => {
  const services = await explainFastest();

  await pressButton(/Via Timeo/);

  expect(services.getMapProps().lines[0]).toMatchObject({
    id: 'highlight',
    coordinates: FASTEST_ROUTE.candidate.geometry.slice(1),
  });
});

it('lists the limits to check, those avoided and those passed', async () => {
  const route = buildScoredRoute({
    limits: [
      { ...buildRestriction({ kind: 'weight', value: 3.5 }), status: 'passed' },
      {
        ...buildRestriction({
          basis: 'unreadable',
          value: null,
          rawValue: '2 or 3',
        }),
        status: 'check',
      },
    ],
  });
  const avoidedRestrictions = [
    { ...buildRestriction({ name: 'Porta Messina' }), extraMin: 2 },
  ];
  await openComparisonOf([route], { avoidedRestrictions });

  await pressButton('Why this route? Fastest');

  expect(screen.getByLabelText('Limits applied')).toHaveTextContent(
    /Unclear height limit: “2 or 3”Check.*Avoided Porta Messina2.4 m height limit\+2 min.*Fits Via Roma3.5 t weight limitOK/
  );
});

it.each([
  [
    { basis: 'unreadable', value: null, rawValue: 'below_default' },
    'Height limit: look for the sign',
  ],
  [
    { kind: 'width', basis: 'measured', value: 2.57 },
    '2.5 m between buildings',
  ],
  [
    { kind: 'barrier', basis: 'assumed', value: null },
    'A gate that may be closed',
  ],
  [{ name: null, streetName: null }, 'Take care at an unnamed road'],
] as const)('describes the limit %j as %p', async (fields, expected) => {
  await openComparisonOf([
    buildScoredRoute({
      limits: [{ ...buildRestriction(fields), status: 'check' }],
    }),
  ]);

  await pressButton('Why this route? Fastest');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('explains a penalty that has no reason code', async () => {
  const segments = buildSegments({ score: 88, reasons: [] });
  await openComparisonOf([buildScoredRoute({ segments })]);

  await pressButton('Why this route? Fastest');

  expect(screen.getByText('May be a little narrow')).toBeOnTheScreen();
});

it('rates the road data of each area', async () => {
  await explainFastest();

  expect(screen.getByLabelText('Road data')).toHaveTextContent(
    /36% mapped64% measuredMazzarinoAll 1.0 km coveredGood/
  );
});

it('says that it is guessing when no scorer is available', async () => {
  const services = await openComparison();
  await services.connectivity.setOnline(false);
  await advanceTime(SETTLE_MS);

  await pressButton('Why this route? Fastest');

  expect(
    screen.getByText(/every road counts as unknown and scores 35/)
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Lowest-scoring roads')).toHaveTextContent(
    /35Via RomaUnknown road/
  );
});

it('keeps a drivable card selected after explaining an excluded route', async () => {
  await openComparisonOf([buildExcludedRoute(), COMFORT_ROUTE]);
  await pressButton('Why this route? Fastest');
  expect(screen.getByText('Doesn’t fit Porta Messina')).toBeOnTheScreen();

  await pressButton('Close');

  expect(getCard('Comfort').getByRole('radio')).toBeChecked();
});
