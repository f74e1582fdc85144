import {
  buildRoute,
  delayTrace,
  driveAlong,
  replayDrive,
  standAt,
} from '../../support/drives';

const route = buildRoute('0,0 0,500');

it('announces the arrival once', () => {
  const { prompts } = replayDrive(
    route,
    driveAlong('0,0 0,500'),
    standAt('0,500', 10)
  );

  expect(prompts.filter(({ kind }) => kind === 'arrival')).toHaveLength(1);
});

it('does not arrive while driving 30 m before the end', () => {
  expect(replayDrive(route, driveAlong('0,0 0,470')).state.hasArrived).toBe(
    false
  );
});

it('arrives on stopping 30 m before the end', () => {
  const { state } = replayDrive(
    route,
    driveAlong('0,0 0,470'),
    standAt('0,470')
  );

  expect(state.hasArrived).toBe(true);
});

it('arrives on turning in to park just before the end', () => {
  const { state } = replayDrive(
    route,
    driveAlong('0,0 0,440'),
    standAt('50,450', 6)
  );

  expect(state.hasArrived).toBe(true);
});

it('arrives on stopping at the end after coming by other roads', () => {
  const { state } = replayDrive(
    route,
    driveAlong('0,0 0,100 200,100 200,600 0,600 0,510'),
    standAt('0,510')
  );

  expect(state.hasArrived).toBe(true);
});

it('arrives when the signal returns at the destination', () => {
  const { state } = replayDrive(
    route,
    driveAlong('0,0 0,250'),
    delayTrace(30, standAt('0,500'))
  );

  expect(state.hasArrived).toBe(true);
});

it('does not arrive on passing the destination on a lower leg', () => {
  const hairpin = buildRoute('0,0 0,300 12,300 12,100');

  const { state } = replayDrive(
    hairpin,
    driveAlong('0,0 0,100'),
    standAt('8,100', 30)
  );

  expect(state.hasArrived).toBe(false);
});

it('arrives when the signal returns at a destination beside a lower leg', () => {
  const hairpin = buildRoute('0,0 0,300 12,300 12,200');

  const { state } = replayDrive(
    hairpin,
    driveAlong('0,0 0,150'),
    delayTrace(30, standAt('8,200', 11))
  );

  expect(state.hasArrived).toBe(true);
});
