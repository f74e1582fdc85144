import { toPosition } from '../../../src/domain/geo';
import {
  createCachedPlan,
  restorePlan,
  type TripRequest,
} from '../../../src/domain/routeCache/cachedPlan';
import { updateExclusions } from '../../../src/domain/routes/exclusions';
import type { ScoredRoute } from '../../../src/domain/routes/scoredRoute';
import { buildHazard, buildPoint } from '../../support/builders';
import {
  buildExcludedRoute,
  buildScoredPlan,
  buildScoredRoute,
} from '../../support/routeBuilders';

const vehicle = {
  widthMirrorsM: 2.3,
  heightM: 2.5,
  weightT: 3,
  turningCircleM: 13,
};
const request = { origin: toPosition(buildPoint()), vehicle };

function cacheRoutes(routes: ScoredRoute[]) {
  const plan = buildScoredPlan(routes);
  return {
    plans: [createCachedPlan(request, plan)],
    exclusions: updateExclusions([], plan, vehicle),
  };
}

function restoreRoutes(
  { plans, exclusions }: ReturnType<typeof cacheRoutes>,
  fields?: Partial<TripRequest>
) {
  return restorePlan(
    plans,
    exclusions,
    { ...request, ...fields },
    'Follow the route'
  )?.routes;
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

  it("prefers the vehicle's own plan to a newer one of a larger vehicle", () => {
    const largerVehiclePlan = createCachedPlan(
      { ...request, vehicle: { ...vehicle, heightM: 4 } },
      buildScoredPlan([buildScoredRoute({ detourM: 600 })])
    );

    expect(
      restoreRoutes({ ...cached, plans: [largerVehiclePlan, ...cached.plans] })
    ).toMatchObject([{ candidate: { id: 'route-0' } }]);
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
});
