import {
  selectComfortRoute,
  selectRouteOptions,
} from '../../../src/domain/routes/routeSelection';
import {
  buildExcludedRoute,
  buildScoredRoute,
} from '../../support/routeBuilders';

const quick = buildScoredRoute({ durationMin: 9, score: 50 });
const easy = buildScoredRoute({ detourM: 100, durationMin: 19, score: 90 });
const major = buildScoredRoute({
  detourM: 200,
  durationMin: 25,
  score: 95,
  candidate: { majorRoadShare: 0.9 },
});

describe('selectRouteOptions', () => {
  it('selects by duration, by score and by major road share', () => {
    const options = selectRouteOptions([major, easy, quick], 10);

    expect(options).toEqual([
      { kind: 'fastest', route: quick, sameAs: null },
      { kind: 'comfort', route: easy, sameAs: null },
      { kind: 'main', route: major, sameAs: null },
    ]);
  });

  it('marks Comfort as the same as Fastest when maxExtraMin is 0', () => {
    const [, comfort] = selectRouteOptions([quick, easy], 0);

    expect(comfort.sameAs).toBe('fastest');
  });

  it('marks Main roads as the same as Comfort', () => {
    const [, , main] = selectRouteOptions([quick, major], 30);

    expect(main.sameAs).toBe('comfort');
  });

  it('treats two candidates with equal geometry as identical', () => {
    const copy = buildScoredRoute({ score: 60, candidate: { id: 'copy' } });

    const [, comfort] = selectRouteOptions([quick, copy], 10);

    expect(comfort.sameAs).toBe('fastest');
  });

  it('keeps an excluded quickest route on the Fastest option only', () => {
    const excluded = buildExcludedRoute({
      score: 100,
      candidate: { majorRoadShare: 1 },
    });

    const options = selectRouteOptions([excluded, easy], 10);

    expect(options.map(({ route }) => route)).toEqual([excluded, easy, easy]);
  });

  it('returns no options for no routes', () => {
    expect(selectRouteOptions([], 10)).toEqual([]);
  });
});

describe('selectComfortRoute', () => {
  it('accepts a route exactly at the time cap', () => {
    expect(selectComfortRoute([quick, easy], 10)).toBe(easy);
  });

  it('rejects a route one second over the time cap', () => {
    const slow = buildScoredRoute({
      score: 90,
      candidate: { durationS: 19 * 60 + 1 },
    });

    expect(selectComfortRoute([quick, slow], 10)).toBe(quick);
  });

  it('selects the shorter duration when scores are equal', () => {
    const quicker = buildScoredRoute({ durationMin: 12, score: 90 });

    expect(selectComfortRoute([quick, easy, quicker], 10)).toBe(quicker);
  });

  it('measures the time cap from the quickest route that is not excluded', () => {
    const routes = [buildExcludedRoute(), easy, major];

    expect(selectComfortRoute(routes, 10)).toBe(major);
  });

  it('returns null when every route is excluded', () => {
    expect(selectComfortRoute([buildExcludedRoute()], 10)).toBeNull();
  });
});
