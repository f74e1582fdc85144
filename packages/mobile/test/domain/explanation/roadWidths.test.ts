import {
  findNarrowestSegment,
  getEvidenceShares,
  getStatedWidthM,
} from '../../../src/domain/explanation/roadWidths';
import { buildSegments, UNKNOWN_SEGMENT } from '../../support/routeBuilders';

describe('findNarrowestSegment', () => {
  it('ignores segments with no width', () => {
    const segments = buildSegments({ widthM: 5 }, UNKNOWN_SEGMENT, {
      widthM: 2.7,
    });

    expect(findNarrowestSegment(segments)).toBe(segments[2]);
  });

  it('returns null when no segment has a width', () => {
    expect(findNarrowestSegment(buildSegments(UNKNOWN_SEGMENT))).toBeNull();
  });
});

describe('getStatedWidthM', () => {
  it.each([
    ['measured', 3.97, 3.9],
    ['measured', 2.3, 2.3],
    ['mapped', 2.75, 2.75],
  ] as const)(
    'states a %s width of %d m as %d m',
    (widthSource, widthM, expectedM) => {
      const [segment] = buildSegments({});

      expect(getStatedWidthM({ ...segment, widthSource, widthM })).toBe(
        expectedM
      );
    }
  );
});

describe('getEvidenceShares', () => {
  it('rounds the shares so that they add up to 100', () => {
    const segments = buildSegments(
      UNKNOWN_SEGMENT,
      { widthSource: 'measured' },
      { widthSource: 'mapped' }
    );

    expect(getEvidenceShares(segments)).toEqual([
      { evidence: 'mapped', percent: 33 },
      { evidence: 'measured', percent: 34 },
      { evidence: 'unknown', percent: 33 },
    ]);
  });

  it('returns no shares for a route of zero length', () => {
    expect(getEvidenceShares(buildSegments({ lengthM: 0 }))).toEqual([]);
  });
});
