import type { LngLat } from '../apiTypes';
import { clamp } from '../clamp';
import { findEdgeIndex, getPointAt, type MeasuredLine } from './measuredLine';
import { getDistanceM, getOffsetM } from './sphere';

/** A part of a line, as distances from the line's start. */
export interface LineRange {
  fromM: number;
  toM: number;
}

export interface LineProjection {
  point: LngLat;
  edgeIndex: number;
  /** From the start of the line to `point`. */
  alongM: number;
  /** From the projected position to `point`. */
  lateralM: number;
}

/** The point of the line that is nearest to `position`. */
export function projectOntoLine(
  line: MeasuredLine,
  position: LngLat
): LineProjection {
  const range = { fromM: 0, toM: line.lengthM };
  let nearest = projectOntoEdge(line, 0, position, range);
  let edgeIndex = 1;
  while (edgeIndex < line.points.length - 1) {
    const projection = projectOntoEdge(line, edgeIndex, position, range);
    if (projection.lateralM < nearest.lateralM) {
      nearest = projection;
    }
    edgeIndex = findNextEdgeIndex(line, projection, nearest.lateralM);
  }
  return nearest;
}

/** The nearest point of each edge in `range` that comes within `radiusM`. */
export function findProjections(
  line: MeasuredLine,
  position: LngLat,
  radiusM: number,
  range: LineRange
): LineProjection[] {
  const projections: LineProjection[] = [];
  const lastEdgeIndex = findEdgeIndex(line, range.toM);
  let edgeIndex = findEdgeIndex(line, range.fromM);
  while (edgeIndex <= lastEdgeIndex) {
    const projection = projectOntoEdge(line, edgeIndex, position, range);
    if (projection.lateralM <= radiusM) {
      projections.push(projection);
    }
    edgeIndex = findNextEdgeIndex(line, projection, radiusM);
  }
  return projections;
}

/**
 * A line that is `lateralM` away needs at least `lateralM - radiusM` of its
 * length to come within `radiusM`, so the edges in between are skipped.
 */
function findNextEdgeIndex(
  line: MeasuredLine,
  { edgeIndex, alongM, lateralM }: LineProjection,
  radiusM: number
): number {
  const skippedToIndex = findEdgeIndex(line, alongM + lateralM - radiusM);
  return Math.max(edgeIndex + 1, skippedToIndex);
}

function projectOntoEdge(
  line: MeasuredLine,
  edgeIndex: number,
  position: LngLat,
  range: LineRange
): LineProjection {
  const start = line.points[edgeIndex];
  const startM = line.distancesM[edgeIndex];
  const endM = line.distancesM[edgeIndex + 1];
  const [edgeEastM, edgeNorthM] = getOffsetM(start, line.points[edgeIndex + 1]);
  const [eastM, northM] = getOffsetM(start, position);
  const dotProduct = eastM * edgeEastM + northM * edgeNorthM;
  const offsetM = endM === startM ? 0 : dotProduct / (endM - startM);
  const inRangeM = clamp(startM + offsetM, range.fromM, range.toM);
  const alongM = clamp(inRangeM, startM, endM);
  const point = getPointAt(line, alongM);
  return { point, edgeIndex, alongM, lateralM: getDistanceM(position, point) };
}
