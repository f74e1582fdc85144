import { getRemainingS } from '../../../src/domain/guidance/maneuvers';
import {
  buildRoute,
  delayTrace,
  driveAlong,
  replayDrive,
  RIGHT_TURN,
  standAt,
} from '../../support/drives';

const switchbacks = buildRoute('0,0 0,200 15,200 15,0 30,0 30,200');
const junction = buildRoute('0,0 0,200 300,200', { turns: { 1: RIGHT_TURN } });
const NO_MOTION_DATA = { headingDeg: null, speedMps: null };

describe.each([
  ['with heading and speed', {}],
  ['with positions only', NO_MOTION_DATA],
])('%s', (_, fields) => {
  it('stays on its leg of a switchback when fixes are nearer the next', () => {
    const { alongM } = replayDrive(
      switchbacks,
      driveAlong('0,0 0,50', fields),
      driveAlong('10,60 10,150', fields)
    );

    expect(alongM).toBeCloseTo(150, -1);
  });

  it('stays on its leg when fixes are nearer a leg of the same direction', () => {
    const { alongM } = replayDrive(
      switchbacks,
      driveAlong('0,0 0,50', fields),
      driveAlong('25,60 25,120', fields)
    );

    expect(alongM).toBeCloseTo(120, -1);
  });

  it('follows an exact trace round hairpins to the end', () => {
    const { state, wasOffRoute } = replayDrive(
      switchbacks,
      driveAlong('0,0 0,200 15,200 15,0 30,0 30,200', fields)
    );

    expect(wasOffRoute).toBe(false);
    expect(state.hasArrived).toBe(true);
  });

  describe('on a route that crosses itself', () => {
    const loop = buildRoute('0,0 0,400 100,400 100,200 -500,200');

    it('matches the first pass at the crossing', () => {
      const { alongM } = replayDrive(loop, driveAlong('3,0 3,200', fields));

      expect(alongM).toBeCloseTo(200, -1);
    });

    it('matches the second pass after 60 s without fixes', () => {
      const { alongM } = replayDrive(
        loop,
        driveAlong('0,0 0,200', fields),
        delayTrace(60, driveAlong('0,200 -30,200', fields))
      );

      expect(alongM).toBeCloseTo(830, -1);
    });
  });
});

it.each([
  ['a speed of zero', {}],
  ['no speed', NO_MOTION_DATA],
])('keeps the turn while waiting at the junction with %s', (_, fields) => {
  const jitter = ['12,198', '-4,184', '14,203', '9,201', '15,196'];

  const { state } = replayDrive(
    junction,
    driveAlong('0,0 0,190', { speedMps: 5 }),
    jitter.flatMap(point => standAt(point, 4, fields))
  );

  expect(state.maneuverIndex).toBe(1);
});

it('completes the turn on the exit road', () => {
  const { state } = replayDrive(junction, driveAlong('0,0 0,200 20,200'));

  expect(state.maneuverIndex).toBe(2);
});

it('follows a device that reports a speed of zero while moving', () => {
  const trace = driveAlong('0,0 0,200 200,200').map(fix => ({
    ...fix,
    speedMps: 0,
  }));

  const { alongM } = replayDrive(junction, trace);

  expect(alongM).toBeGreaterThan(380);
});

it('ignores a fix that is older than the last', () => {
  const { alongM } = replayDrive(
    junction,
    driveAlong('0,0 0,100'),
    delayTrace(-5, standAt('0,70'))
  );

  expect(alongM).toBeCloseTo(100, 0);
});

it('joins in the middle of the route, as after a relaunch', () => {
  const { state, alongM } = replayDrive(junction, standAt('100,200'));

  expect(alongM).toBeCloseTo(300, 0);
  expect(state.maneuverIndex).toBe(2);
});

it('counts the remaining time from inside a step', () => {
  const { state, alongM } = replayDrive(junction, driveAlong('0,0 0,150'));

  expect(getRemainingS(state.route, alongM)).toBeCloseTo(35, 0);
});

describe('stationary between two legs when the signal returns', () => {
  const beforeGap = driveAlong('0,0 0,50');
  const stop = delayTrace(30, standAt('10,150', 20));

  it('holds progress and does not reroute', () => {
    const { alongM, wasOffRoute } = replayDrive(switchbacks, beforeGap, stop);

    expect(alongM).toBeCloseTo(50, 0);
    expect(wasOffRoute).toBe(false);
  });

  it('finds the leg from the heading on driving off', () => {
    const { alongM } = replayDrive(
      switchbacks,
      beforeGap,
      stop,
      driveAlong('10,150 10,170')
    );

    expect(alongM).toBeCloseTo(170, -1);
  });
});

it('waits for a clear fix between two legs of one direction after a gap', () => {
  const { alongM } = replayDrive(
    switchbacks,
    driveAlong('0,0 0,50'),
    delayTrace(30, driveAlong('18,120 18,130')),
    driveAlong('0,140 0,160')
  );

  expect(alongM).toBeCloseTo(160, -1);
});

it('starts on the first leg when the first fix is nearer another', () => {
  expect(replayDrive(switchbacks, standAt('14,5')).alongM).toBeCloseTo(5, 0);
});
