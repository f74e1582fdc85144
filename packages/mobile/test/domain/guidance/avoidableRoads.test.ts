import { findAvoidableRoads } from '../../../src/domain/guidance/avoidableRoads';
import { buildHazard } from '../../support/builders';
import {
  buildRoute,
  driveAlong,
  LEFT_TURN,
  replayDrive,
  RIGHT_TURN,
} from '../../support/drives';

const PATH = '0,0 0,200 0,400 0,600 0,800 40,800 80,800 80,1500';
const turns = { 4: RIGHT_TURN, 6: LEFT_TURN };

function findRoadsAt(northM: number, route = buildRoute(PATH, { turns })) {
  return findAvoidableRoads(
    replayDrive(route, driveAlong(`0,0 0,${northM}`)).state
  );
}

it('offers the next 300 m of the road ahead when no turn is near', () => {
  expect(findRoadsAt(50)).toMatchObject([
    {
      relation: 'ahead',
      streetName: 'Via Roma',
      segmentIds: ['segment-0', 'segment-1'],
    },
  ]);
});

it('leaves the last metres to a junction usable', () => {
  expect(findRoadsAt(190)[0].segmentIds).toEqual(['segment-1', 'segment-2']);
});

it('offers the road ahead and the road after the next turn', () => {
  expect(findRoadsAt(700)).toMatchObject([
    { relation: 'ahead', segmentIds: ['segment-3'] },
    { relation: 'nextTurn', segmentIds: ['segment-4', 'segment-5'] },
  ]);
});

it('offers only the road after the turn at the junction', () => {
  expect(findRoadsAt(790)).toMatchObject([
    { relation: 'nextTurn', streetName: 'Via Bivona' },
  ]);
});

it('offers the road in the warning when it is two turns away', () => {
  const hazards = [buildHazard({ fromIdx: 6, toIdx: 7 })];

  const roads = findRoadsAt(750, buildRoute(PATH, { turns, hazards }));

  expect(roads.at(-1)).toMatchObject({
    relation: 'hazard',
    streetName: 'Via Carini',
  });
});
