import type { ScoredSegment } from '../apiTypes';
import {
  compareSegments,
  groupSegments,
  sumLengthsM,
  type SegmentGroup,
} from '../routes/segmentGroups';

export const WORST_ROAD_COUNT = 5;

export interface TightSections {
  /** Stretches of known road, in driving order. */
  sections: SegmentGroup[];
  /** The length that is tight only because it is unknown. */
  assumedM: number;
}

/** The worst segment of each of the five worst roads that lost any points. */
export function findWorstRoads(segments: ScoredSegment[]): ScoredSegment[] {
  const sortedSegments = groupSegments(segments, ({ streetName }) => streetName)
    .map(group => group.worstSegment)
    .filter(({ score, legalBlock }) => score < 100 || legalBlock !== null)
    .sort(compareSegments);
  const segmentByRoad = new Map<string | number, ScoredSegment>();
  for (const segment of sortedSegments) {
    const roadKey = segment.streetName ?? segment.fromIdx;
    if (!segmentByRoad.has(roadKey)) {
      segmentByRoad.set(roadKey, segment);
    }
  }
  return [...segmentByRoad.values()].slice(0, WORST_ROAD_COUNT);
}

function isKnownTight({ known, isTight }: ScoredSegment): boolean {
  return known && isTight;
}

/** The lengths of the result add up to the route's `tightM`. */
export function findTightSections(segments: ScoredSegment[]): TightSections {
  const groups = groupSegments(segments, segment =>
    isKnownTight(segment) ? (segment.streetName ?? '') : null
  );
  return {
    sections: groups.filter(group => isKnownTight(group.worstSegment)),
    assumedM: sumLengthsM(
      segments.filter(({ known, isTight }) => isTight && !known)
    ),
  };
}
