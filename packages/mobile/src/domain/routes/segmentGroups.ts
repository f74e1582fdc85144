import type { LngLat, ScoredSegment } from '../apiTypes';
import type { ScoredRoute } from './scoredRoute';

/** Consecutive segments of a route. */
export interface RoadStretch {
  fromIdx: number;
  toIdx: number;
  worstSegment: ScoredSegment;
}

export interface SegmentGroup extends RoadStretch {
  /** From the start of the route to the start of the group. */
  startM: number;
  lengthM: number;
}

/** Sorts the worst first: blocked, lowest score, most reasons, narrowest. */
export function compareSegments(a: ScoredSegment, b: ScoredSegment): number {
  return (
    Number(b.legalBlock !== null) - Number(a.legalBlock !== null) ||
    a.score - b.score ||
    b.reasons.length - a.reasons.length ||
    (a.widthM ?? Number.MAX_VALUE) - (b.widthM ?? Number.MAX_VALUE)
  );
}

/** Joins consecutive segments for which `getKey` returns the same value. */
export function groupSegments(
  segments: ScoredSegment[],
  getKey: (segment: ScoredSegment) => string | null
): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  let startM = 0;
  for (const segment of segments) {
    const { fromIdx, toIdx, lengthM } = segment;
    const group = groups.at(-1);
    if (group && getKey(group.worstSegment) === getKey(segment)) {
      group.toIdx = toIdx;
      group.lengthM += lengthM;
      if (compareSegments(segment, group.worstSegment) < 0) {
        group.worstSegment = segment;
      }
    } else {
      groups.push({ fromIdx, toIdx, startM, lengthM, worstSegment: segment });
    }
    startM += lengthM;
  }
  return groups;
}

export function sumLengthsM(items: { lengthM: number }[]): number {
  return items.reduce((totalM, { lengthM }) => totalM + lengthM, 0);
}

/** Returns two points or more, even when `fromIdx` equals `toIdx`. */
export function getStretchPoints(
  { candidate: { geometry } }: ScoredRoute,
  { fromIdx, toIdx }: RoadStretch
): LngLat[] {
  return [
    geometry[fromIdx],
    ...geometry.slice(fromIdx + 1, toIdx),
    geometry[toIdx],
  ];
}
