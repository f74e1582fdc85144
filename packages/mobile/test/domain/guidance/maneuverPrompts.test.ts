import {
  buildRoute,
  delayTrace,
  driveAlong,
  LEFT_TURN,
  replayDrive,
  RIGHT_TURN,
  standAt,
} from '../../support/drives';

const route = buildRoute('0,0 0,1000 1500,1000', { turns: { 1: RIGHT_TURN } });
const COMBINED = 'Turn right onto Via Bivona, then turn left onto Via Carini';

function getInstructions({ prompts }: ReturnType<typeof replayDrive>) {
  return prompts.flatMap(prompt =>
    prompt.kind === 'instruction' ? [prompt.instruction] : []
  );
}

it('gives the departure, an advance notice and a final prompt', () => {
  const { prompts } = replayDrive(route, driveAlong('0,5 0,995'));

  expect(prompts).toMatchObject([
    { kind: 'instruction', instruction: 'Head north on Via Roma', alongM: 5 },
    { kind: 'advanceNotice', instruction: RIGHT_TURN.instruction, alongM: 705 },
    { kind: 'instruction', instruction: RIGHT_TURN.instruction, alongM: 935 },
  ]);
});

it.each([30, 90])(
  'gives the final prompt 6 to 7 s ahead at %d km/h',
  speedKmh => {
    const speedMps = speedKmh / 3.6;

    const { prompts } = replayDrive(
      route,
      driveAlong('0,5 0,990', { speedMps })
    );

    expect((1000 - prompts[2].alongM) / speedMps).toBeCloseTo(6.5, 0);
  }
);

it('gives the final prompt 40 m ahead at a crawl', () => {
  const { prompts } = replayDrive(
    route,
    driveAlong('0,1 0,991', { speedMps: 2 })
  );

  expect(prompts.at(-1)).toMatchObject({ kind: 'instruction', alongM: 961 });
});

it('repeats nothing in stop-and-go traffic', () => {
  const { prompts } = replayDrive(
    route,
    driveAlong('0,0 0,750'),
    standAt('0,750', 20),
    driveAlong('0,750 0,940'),
    standAt('0,940', 20),
    driveAlong('0,940 0,990')
  );

  expect(prompts).toHaveLength(3);
});

it('does not announce a turn that was passed without a signal', () => {
  const { prompts } = replayDrive(
    route,
    driveAlong('0,0 0,600'),
    delayTrace(50, driveAlong('100,1000 200,1000'))
  );

  expect(prompts).toHaveLength(1);
});

it('says how long a long road continues', () => {
  const { prompts } = replayDrive(
    buildRoute('0,0 0,8000'),
    driveAlong('0,0 0,100')
  );

  expect(prompts[1]).toMatchObject({
    kind: 'continue',
    distanceM: expect.closeTo(8000, 0),
  });
});

it('combines turns 40 m apart into one prompt', () => {
  const path = '0,0 0,150 40,150 40,1000';
  const turns = {
    1: { ...RIGHT_TURN, combinedInstruction: COMBINED },
    2: LEFT_TURN,
  };

  const drive = replayDrive(buildRoute(path, { turns }), driveAlong(path));

  expect(getInstructions(drive)).toEqual(['Head north on Via Roma', COMBINED]);
});

it('announces the third of three close turns', () => {
  const path = '0,0 0,150 40,150 40,190 500,190';
  const turns = {
    1: { ...RIGHT_TURN, combinedInstruction: COMBINED },
    2: { ...LEFT_TURN, combinedInstruction: 'Turn left, then turn right' },
    3: { ...RIGHT_TURN, instruction: 'Turn right' },
  };

  const drive = replayDrive(buildRoute(path, { turns }), driveAlong(path));

  expect(getInstructions(drive).slice(1)).toEqual([COMBINED, 'Turn right']);
});
