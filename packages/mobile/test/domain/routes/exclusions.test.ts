import { updateExclusions } from '../../../src/domain/routes/exclusions';
import {
  buildExcludedRoute,
  buildScoredPlan,
  buildScoredRoute,
} from '../../support/routeBuilders';
import { buildVehicle } from '../../support/storedRecords';

const vehicle = buildVehicle({ heightM: 2.5 });
const blockedPlan = buildScoredPlan([buildExcludedRoute()]);
const openPlan = buildScoredPlan([buildScoredRoute()]);
const exclusions = updateExclusions([], blockedPlan, vehicle);

it('records a road that blocks two routes once', () => {
  const plan = buildScoredPlan([buildExcludedRoute(), buildExcludedRoute()]);

  expect(updateExclusions([], plan, vehicle)).toMatchObject([
    { segmentId: 'segment-0', dimension: 'height', vehicleSize: 2.5 },
  ]);
});

it('clears an exclusion when the scorer passes the same road', () => {
  expect(updateExclusions(exclusions, openPlan, vehicle)).toEqual([]);
});

it.each([
  [
    'the same road is planned unscored',
    buildScoredPlan([buildScoredRoute()], { isScorerAvailable: false }),
    vehicle,
  ],
  [
    'a plan uses other roads',
    buildScoredPlan([buildScoredRoute({ detourM: 600 })]),
    vehicle,
  ],
  ['a lower vehicle passes the road', openPlan, buildVehicle({ heightM: 1.5 })],
  [
    'the road also blocks a higher vehicle',
    blockedPlan,
    buildVehicle({ heightM: 4 }),
  ],
])('keeps an exclusion when %s', (_, plan, plannedVehicle) => {
  expect(updateExclusions(exclusions, plan, plannedVehicle)).toEqual(
    exclusions
  );
});
