import type { Hazard } from '../../../src/domain/apiTypes';
import { findActiveHazard } from '../../../src/domain/guidance/hazardPrompts';
import { buildHazard } from '../../support/builders';
import { buildRoute, driveAlong, replayDrive } from '../../support/drives';

/** Point `i` is `i` hundred metres along. */
const PATH = Array.from({ length: 31 }, (_, index) => `0,${index * 100}`).join(
  ' '
);

function buildHazardAt(fromIdx: number, fields?: Partial<Hazard>) {
  return buildHazard({ fromIdx, toIdx: fromIdx + 1, ...fields });
}

function getHazardPrompts(hazards: Hazard[], trace = driveAlong('0,5 0,2905')) {
  const { prompts } = replayDrive(buildRoute(PATH, { hazards }), trace);
  return prompts.filter(prompt => prompt.kind === 'hazard');
}

it.each(['narrow', 'hairpin', 'tight_bend', 'steep'] as const)(
  'warns once, 200 m before a %s hazard in the middle of a step',
  kind => {
    const prompts = getHazardPrompts([buildHazardAt(10, { kind })]);

    expect(prompts).toMatchObject([{ alongM: 805, sections: [{ kind }] }]);
  }
);

it('warns 15 s ahead at 90 km/h', () => {
  const prompts = getHazardPrompts(
    [buildHazardAt(10)],
    driveAlong('0,5 0,1005', { speedMps: 25 })
  );

  expect(prompts).toMatchObject([{ alongM: 630 }]);
});

it('announces a run of narrow stretches once, with the smallest width', () => {
  const hazards = [3.1, 2.7, 2.9, 3].map((widthM, index) =>
    buildHazardAt(10 + 3 * index, { widthM })
  );

  expect(getHazardPrompts(hazards)).toMatchObject([
    { sections: [{ widthM: 2.7, hazardCount: 4 }] },
  ]);
});

it('gives a marginal gap inside a run its own warning', () => {
  const hazards = [
    buildHazard({ fromIdx: 10, toIdx: 15 }),
    buildHazardAt(15, { isMarginal: true }),
    buildHazardAt(16),
  ];

  expect(getHazardPrompts(hazards)).toMatchObject([
    { alongM: 805 },
    { alongM: 1305, sections: [{ isMarginal: true }] },
  ]);
});

it('combines hazards of different kinds that start close together', () => {
  const hazards = [buildHazardAt(10), buildHazardAt(11, { kind: 'hairpin' })];

  expect(getHazardPrompts(hazards)).toMatchObject([
    { sections: [{ kind: 'narrow' }, { kind: 'hairpin' }] },
  ]);
});

it('says nothing of a hazard behind the point of joining', () => {
  const prompts = getHazardPrompts(
    [buildHazardAt(2), buildHazardAt(20)],
    driveAlong('0,1005 0,2905')
  );

  expect(prompts).toMatchObject([{ alongM: 1805 }]);
});

it('shows a hairpin in preference to the long climb that it is on', () => {
  const hazards = [
    buildHazard({ kind: 'steep', fromIdx: 2, toIdx: 25 }),
    buildHazardAt(10, { kind: 'hairpin' }),
  ];
  const { state, alongM } = replayDrive(
    buildRoute(PATH, { hazards }),
    driveAlong('0,0 0,900')
  );

  const hazard = findActiveHazard(
    state.route.hazardSections,
    state.announcedHazardCount,
    alongM
  );

  expect(hazard?.kind).toBe('hairpin');
});
