import { getVerdict } from '../../../src/domain/explanation/verdict';
import { selectRouteOptions } from '../../../src/domain/routes/routeSelection';
import type { ScoredRoute } from '../../../src/domain/routes/scoredRoute';
import {
  buildExcludedRoute,
  buildScoredRoute,
  buildSegments,
  UNKNOWN_SEGMENT,
} from '../../support/routeBuilders';

const quick = buildScoredRoute({ durationMin: 9, score: 52, tightM: 640 });
const easy = buildScoredRoute({
  detourM: 500,
  durationMin: 13,
  score: 86,
  tightM: 60,
  candidate: { majorRoadShare: 0.8 },
});

function getVerdicts(...routes: ScoredRoute[]) {
  const options = selectRouteOptions(routes, 10);
  const [fastest, comfort, main] = options.map(option =>
    getVerdict(option, options)
  );
  return { fastest, comfort, main };
}

it('compares Fastest and Comfort by tight length', () => {
  const difference = {
    extraMin: 4,
    benefit: { kind: 'lessTight', lengthM: 580 },
  };

  expect(getVerdicts(quick, easy)).toMatchObject({
    fastest: { kind: 'fastestIsHarder', ...difference },
    comfort: { kind: 'detour', ...difference },
  });
});

it('compares scores when Comfort has no less tight road', () => {
  expect(
    getVerdicts(buildScoredRoute({ score: 70 }), easy).comfort
  ).toMatchObject({
    benefit: { kind: 'higherScore', value: 86, fastestValue: 70 },
  });
});

it('does not call a spared unknown road tight', () => {
  const unknown = buildScoredRoute({
    score: 40,
    tightM: 900,
    unknownLengthM: 900,
  });

  expect(getVerdicts(unknown, easy).comfort).toMatchObject({
    benefit: { kind: 'lessTightOrUnknown' },
  });
});

it('compares Main roads by major road share', () => {
  expect(getVerdicts(quick, easy).main).toMatchObject({
    benefit: { kind: 'moreMainRoads', value: 80, fastestValue: 50 },
  });
});

it('counts the extra minutes between the rounded figures of the cards', () => {
  const nineMinutes = buildScoredRoute({ score: 50, durationMin: 9.4 });
  const tenMinutes = buildScoredRoute({ detourM: 500, durationMin: 9.6 });

  expect(getVerdicts(nineMinutes, tenMinutes).comfort).toMatchObject({
    extraMin: 1,
  });
});

it('gives each option its own reason for being the same as Fastest', () => {
  expect(getVerdicts(quick)).toEqual({
    fastest: { kind: 'fastestIsEasiest' },
    comfort: { kind: 'comfortIsFastest' },
    main: { kind: 'mainIsFastest' },
  });
});

it('does not call a route the easiest when all its roads are unknown', () => {
  expect(
    getVerdicts(buildScoredRoute({ segments: buildSegments(UNKNOWN_SEGMENT) }))
  ).toMatchObject({
    fastest: { kind: 'allUnknown' },
    comfort: { kind: 'allUnknown' },
  });
});

it('makes no comparison with an excluded Fastest', () => {
  expect(getVerdicts(buildExcludedRoute(), easy)).toEqual({
    fastest: { kind: 'excluded' },
    comfort: { kind: 'comfortAroundLimit' },
    main: { kind: 'mainAroundLimit' },
  });
});
