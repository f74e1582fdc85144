import { toPosition } from '../../../src/domain/geo';
import {
  createCachedPlan,
  restorePlan,
  type CachedPlan,
  type TripRequest,
} from '../../../src/domain/routeCache/cachedPlan';
import { attachScores } from '../../../src/domain/routes/fallbackScore';
import type { ScoredRoute } from '../../../src/domain/routes/scoredRoute';
import {
  buildHazard,
  buildPoint,
  buildRoutePlan,
} from '../../support/builders';
import {
  buildExcludedRoute,
  buildScoredRoute,
} from '../../support/routeBuilders';

const vehicle = {
  widthMirrorsM: 2.3,
  heightM: 2.5,
  weightT: 3,
  turningCircleM: 13,
};
const request = { origin: toPosition(buildPoint()), vehicle };

function cacheRoutes(
  routes: ScoredRoute[],
  { isScored = true, exclusions = [] as CachedPlan['exclusions'] } = {}
) {
  const plan = attachScores(
    buildRoutePlan({ candidates: routes.map(route => route.candidate) }),
    isScored ? routes.map(route => route.score) : []
  );
  return createCachedPlan(request, plan, exclusions);
}

function restoreRoutes(cached: CachedPlan, fields?: Partial<TripRequest>) {
  return restorePlan([cached], { ...request, ...fields }, 'Follow the route')
    ?.routes;
}

describe('vehicle', () => {
  const cached = cacheRoutes([buildScoredRoute()]);

  it('restores the routes for the same vehicle with every road unknown', () => {
    expect(restoreRoutes(cached)).toMatchObject([
      { score: { score: 35, confidence: 'low', excluded: false } },
    ]);
  });

  it('serves a smaller vehicle', () => {
    expect(
      restoreRoutes(cached, { vehicle: { ...vehicle, heightM: 1.5 } })
    ).toHaveLength(1);
  });

  it.each(Object.entries(vehicle))(
    'refuses a vehicle with a larger %s',
    (field, size) => {
      const largerVehicle = { ...vehicle, [field]: size + 0.01 };

      expect(restoreRoutes(cached, { vehicle: largerVehicle })).toBeUndefined();
    }
  );
});

describe('origin', () => {
  const cached = cacheRoutes([
    buildScoredRoute({
      durationMin: 10,
      candidate: { hazards: [buildHazard()] },
    }),
    buildScoredRoute({ detourM: 600 }),
  ]);
  const midpoint = toPosition(buildPoint(20, 510));

  it('refuses a start far from every route', () => {
    expect(
      restoreRoutes(cached, { origin: toPosition(buildPoint(-150, 0)) })
    ).toBeUndefined();
  });

  it('keeps only the routes that pass the start', () => {
    expect(restoreRoutes(cached, { origin: midpoint })).toMatchObject([
      { candidate: { id: 'route-0' } },
    ]);
  });

  it('removes the part of the route behind the start', () => {
    expect(
      restoreRoutes(cached, { origin: midpoint })?.[0].candidate
    ).toMatchObject({
      distanceM: 500,
      durationS: 300,
      geometry: [buildPoint(0, 500), buildPoint(0, 1000)],
      steps: [
        { instruction: 'Follow the route', geometryIdx: 0 },
        { maneuverType: 'arrive', geometryIdx: 1 },
      ],
      segments: [{ fromIdx: 0, toIdx: 1 }],
      hazards: [{ fromIdx: 0, toIdx: 1 }],
    });
  });
});

describe('exclusions', () => {
  const cached = cacheRoutes([buildExcludedRoute()]);
  const { exclusions } = cached;

  it('restores an exclusion with its limit', () => {
    expect(restoreRoutes(cached)?.[0].score).toMatchObject({
      excluded: true,
      limits: [{ name: 'Porta Messina' }],
    });
  });

  it('omits a route that was excluded only for a larger vehicle', () => {
    expect(
      restoreRoutes(cached, { vehicle: { ...vehicle, heightM: 2 } })
    ).toBeUndefined();
  });

  it('keeps an exclusion when the same road is cached again unscored', () => {
    const unscored = cacheRoutes([buildScoredRoute()], {
      isScored: false,
      exclusions,
    });

    expect(restoreRoutes(unscored)?.[0].score.excluded).toBe(true);
  });

  it('keeps an exclusion when a later plan uses other roads', () => {
    const later = cacheRoutes([buildScoredRoute({ detourM: 600 })], {
      exclusions,
    });

    expect(later.exclusions).toEqual(exclusions);
  });

  it('clears an exclusion when the scorer passes the same road', () => {
    expect(
      cacheRoutes([buildScoredRoute()], { exclusions }).exclusions
    ).toEqual([]);
  });
});
