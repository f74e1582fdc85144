import {
  findTightSections,
  findWorstRoads,
} from '../../../src/domain/explanation/roadSections';
import { buildSegments, UNKNOWN_SEGMENT } from '../../support/routeBuilders';

describe('findWorstRoads', () => {
  it('returns the five lowest scores, worst first', () => {
    const segments = buildSegments(
      ...[70, 20, 90, 50, 10, 60].map(score => ({
        score,
        streetName: `Via ${score}`,
      }))
    );

    expect(findWorstRoads(segments).map(({ score }) => score)).toEqual([
      10, 20, 50, 60, 70,
    ]);
  });

  it('lists a street once, with its worst segment', () => {
    const segments = buildSegments(
      { score: 60 },
      { score: 70, streetName: 'Via Etnea' },
      { score: 30 }
    );

    expect(findWorstRoads(segments)).toEqual([segments[2], segments[1]]);
  });

  it('lists separate unnamed roads separately', () => {
    const unnamed = { score: 60, streetName: null };

    expect(findWorstRoads(buildSegments(unnamed, {}, unnamed))).toHaveLength(3);
  });

  it('omits roads that lost no points', () => {
    expect(findWorstRoads(buildSegments({ score: 100 }))).toEqual([]);
  });

  it('puts a blocked road first, whatever its score', () => {
    const segments = buildSegments(
      { score: 10 },
      { score: 100, legalBlock: 'height', streetName: 'Via Etnea' }
    );

    expect(findWorstRoads(segments)[0]).toBe(segments[1]);
  });
});

describe('findTightSections', () => {
  it('joins consecutive tight segments of one street', () => {
    const segments = buildSegments(
      {},
      { score: 30 },
      { score: 20 },
      { score: 30, streetName: 'Via Etnea' }
    );

    expect(findTightSections(segments).sections).toMatchObject([
      { startM: 100, lengthM: 200, worstSegment: { score: 20 } },
      { startM: 300, lengthM: 100 },
    ]);
  });

  it('counts unknown roads as assumed, not as sections', () => {
    const segments = buildSegments(UNKNOWN_SEGMENT, {}, UNKNOWN_SEGMENT);

    expect(findTightSections(segments)).toEqual({
      sections: [],
      assumedM: 200,
    });
  });
});
