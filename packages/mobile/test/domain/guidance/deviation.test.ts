import {
  buildRoute,
  delayTrace,
  driveAlong,
  replayDrive,
  RIGHT_TURN,
  standAt,
} from '../../support/drives';

const straight = buildRoute('0,0 0,2000');
const start = driveAlong('0,0 0,500');

describe('distance and duration', () => {
  it.each([
    { offsetM: 41, durationS: 5, expected: true },
    { offsetM: 60, durationS: 4, expected: false },
    { offsetM: 39, durationS: 60, expected: false },
  ])(
    '$offsetM m for $durationS s is off route: $expected',
    ({ offsetM, durationS, expected }) => {
      const deviation = standAt(`${offsetM},500`, durationS + 1);

      expect(replayDrive(straight, start, deviation).wasOffRoute).toBe(
        expected
      );
    }
  );

  it('restarts the timer after a fix on the route', () => {
    const deviation = standAt('60,500', 4);

    const drive = replayDrive(
      straight,
      start,
      deviation,
      standAt('0,500'),
      deviation
    );

    expect(drive.wasOffRoute).toBe(false);
  });

  it('does not count a gap between two stray fixes', () => {
    const strayFix = standAt('60,500');

    const drive = replayDrive(
      straight,
      start,
      strayFix,
      delayTrace(30, strayFix)
    );

    expect(drive.wasOffRoute).toBe(false);
  });

  it.each([35, 500])(
    'ignores fixes 60 m off with an accuracy of %d m',
    accuracyM => {
      const drive = replayDrive(
        straight,
        start,
        standAt('60,500', 30, { accuracyM })
      );

      expect(drive.wasOffRoute).toBe(false);
    }
  );
});

describe('tunnels', () => {
  it('ignores drift inside a tunnel', () => {
    const route = buildRoute('0,0 0,500 0,1000 0,2000', {
      tunnelEdgeIndices: [1],
    });

    const drive = replayDrive(
      route,
      start,
      driveAlong('0,510 120,990'),
      driveAlong('0,1000 0,1100')
    );

    expect(drive.wasOffRoute).toBe(false);
  });

  it('catches up when the position sticks at the entrance', () => {
    const route = buildRoute('0,0 0,500 0,1500 0,2000', {
      tunnelEdgeIndices: [1],
    });

    const drive = replayDrive(
      route,
      start,
      standAt('0,500', 100),
      driveAlong('0,1500 0,1600')
    );

    expect(drive.wasOffRoute).toBe(false);
    expect(drive.alongM).toBeCloseTo(1600, -1);
  });

  it('detects a deviation beside a short arch', () => {
    const route = buildRoute('0,0 0,495 0,505 0,2000', {
      tunnelEdgeIndices: [1],
    });

    expect(replayDrive(route, start, standAt('60,500', 6)).wasOffRoute).toBe(
      true
    );
  });
});

describe('the wrong way', () => {
  it('is off route after 5 s of driving the line backwards', () => {
    const drive = replayDrive(straight, start, driveAlong('0,500 0,450'));

    expect(drive.wasOffRoute).toBe(true);
  });

  it('is detected from positions alone', () => {
    const backwards = driveAlong('0,500 0,370', {
      headingDeg: null,
      speedMps: null,
    });

    const { state } = replayDrive(straight, start, backwards);

    expect(state.tracking.status).toBe('offRoute');
  });

  it('is not mistaken for the next leg of a switchback', () => {
    const route = buildRoute('0,0 0,700 15,700 15,0');

    const { state } = replayDrive(route, start, driveAlong('0,500 0,400'));

    expect(state.tracking.status).toBe('offRoute');
  });

  it('allows reversing 30 m to let a car pass', () => {
    const drive = replayDrive(
      straight,
      start,
      driveAlong('0,500 0,470', { speedMps: 2 })
    );

    expect(drive.wasOffRoute).toBe(false);
  });
});

describe('other parts of the route', () => {
  const route = buildRoute('0,0 0,500 100,500 100,-500', {
    turns: { 1: RIGHT_TURN, 2: RIGHT_TURN },
  });
  const returnToFirstStep = driveAlong('0,0 0,500 100,500 100,200 0,200 0,300');

  it('is off route on a completed step', () => {
    const drive = replayDrive(
      route,
      driveAlong('0,0 0,500 100,500 100,200'),
      standAt('0,200', 6)
    );

    expect(drive.wasOffRoute).toBe(true);
  });

  it('guides through the completed steps again if no new route comes', () => {
    const { state } = replayDrive(route, returnToFirstStep);

    expect(state.tracking.status).toBe('onRoute');
    expect(state.maneuverIndex).toBe(1);
  });
});

describe('from a parking space beside the route', () => {
  const parked = standAt('10,0', 5);

  it('allows a slow loop through the car park', () => {
    const loop = driveAlong('10,0 80,0 80,50 0,50 0,200', { speedMps: 3 });

    const drive = replayDrive(straight, parked, loop);

    expect(drive.wasOffRoute).toBe(false);
    expect(drive.alongM).toBeCloseTo(200, -1);
  });

  it('is off route more than 100 m from the start', () => {
    const away = driveAlong('10,0 130,0', { speedMps: 3 });

    expect(replayDrive(straight, parked, away).wasOffRoute).toBe(true);
  });

  it('is off route after moving 60 m at once', () => {
    const away = standAt('60,0', 6);

    expect(replayDrive(straight, parked, away).wasOffRoute).toBe(true);
  });

  it('is off route at street speed', () => {
    const away = driveAlong('10,0 99,0', { speedMps: 8 });

    expect(replayDrive(straight, parked, away).wasOffRoute).toBe(true);
  });
});

describe('before the route is joined', () => {
  it('waits in a car park 60 m from the route', () => {
    const drive = replayDrive(
      straight,
      standAt('60,0', 120),
      driveAlong('60,0 150,0', { speedMps: 3 })
    );

    expect(drive.state.tracking.status).toBe('joining');
  });

  it('is off route after driving more than 100 m elsewhere', () => {
    expect(replayDrive(straight, driveAlong('60,0 230,0')).wasOffRoute).toBe(
      true
    );
  });

  it('says once how far away a typed start is', () => {
    const { prompts } = replayDrive(straight, standAt('0,-12000', 60));

    expect(prompts).toMatchObject([
      { kind: 'joinRoute', distanceM: expect.closeTo(12_000, 0) },
    ]);
  });

  it('tells a driver who faces away from the route to turn around', () => {
    const { prompts } = replayDrive(straight, driveAlong('0,0 0,-10'));

    expect(prompts).toMatchObject([{ kind: 'turnAround' }]);
  });
});
