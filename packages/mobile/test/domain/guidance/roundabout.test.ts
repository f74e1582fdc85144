import { findAvoidableRoads } from '../../../src/domain/guidance/avoidableRoads';
import {
  buildRoute,
  driveAlong,
  LEFT_TURN,
  replayDrive,
} from '../../support/drives';

const PATH_TO_RING = '0,0 0,100 30,130 10,150';
const PATH_TO_EXIT_ROAD = '0,0 0,100 30,130 0,160 0,190';

const route = buildRoute('0,0 0,100 30,130 0,160 0,380 -200,380', {
  turns: {
    1: {
      maneuverType: 'roundabout',
      exitNumber: 2,
      exitIdxOffset: 2,
      streetName: 'Via Bivona',
    },
    4: LEFT_TURN,
  },
});

describe.each([
  ['on the roundabout', PATH_TO_RING, 1, false],
  ['on the exit road', PATH_TO_EXIT_ROAD, 2, true],
])('%s', (_, path, expectedIndex, isNextTurnAnnounced) => {
  const { state, prompts } = replayDrive(route, driveAlong(path));

  it(`shows maneuver ${expectedIndex}`, () => {
    expect(state.maneuverIndex).toBe(expectedIndex);
  });

  it('announces the following turn only after the exit', () => {
    expect(prompts.some(({ kind }) => kind === 'advanceNotice')).toBe(
      isNextTurnAnnounced
    );
  });
});

it('offers to avoid the exit road and leaves the roundabout usable', () => {
  const { state } = replayDrive(route, driveAlong('0,0 0,90'));

  expect(findAvoidableRoads(state)).toMatchObject([
    { segmentIds: ['segment-3'] },
  ]);
});
