import {
  replaceRoute,
  summarizeTrip,
} from '../../../src/domain/guidance/itinerary';
import { buildCandidate, buildRouteScore } from '../../support/builders';
import { buildActiveTrip } from '../../support/drives';

const { itinerary } = buildActiveTrip(buildCandidate(), {
  fastestTightM: 1580,
});
const tightRoute = {
  candidate: buildCandidate(),
  score: buildRouteScore({ score: 20 }),
};

it('compares an unchanged route with Fastest', () => {
  expect(summarizeTrip(itinerary)).toMatchObject({
    score: 80,
    savedTightM: 1580,
  });
});

it('adds the driven part of the old route to the new one', () => {
  const rerouted = replaceRoute(
    itinerary,
    { ...itinerary, route: tightRoute },
    500
  );

  expect(summarizeTrip(rerouted)).toEqual({
    distanceM: 1500,
    tightM: 1000,
    score: 40,
    isGuess: false,
    savedTightM: 0,
  });
});
