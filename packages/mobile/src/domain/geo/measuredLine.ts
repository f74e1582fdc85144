import type { LngLat } from '../apiTypes';
import { getBearingDeg, getDistanceM, getOffsetM } from './sphere';

/** A line of two or more points. Edge `i` joins points `i` and `i + 1`. */
export interface MeasuredLine {
  points: LngLat[];
  /** The distance along the line of each point. */
  distancesM: number[];
  lengthM: number;
}

export interface LineProjection {
  point: LngLat;
  edgeIndex: number;
  /** From the start of the line to `point`. */
  alongM: number;
  /** From the projected position to `point`. */
  lateralM: number;
}

export function measureLine(points: LngLat[]): MeasuredLine {
  const distancesM = [0];
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += getDistanceM(points[index - 1], points[index]);
    distancesM.push(lengthM);
  }
  return { points, distancesM, lengthM };
}

/** The edge that holds `alongM`, or the nearer end's edge. Binary search. */
export function findEdgeIndex(line: MeasuredLine, alongM: number): number {
  let low = 0;
  let high = line.points.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (line.distancesM[middle] <= alongM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** `alongM` is clamped to the line. */
export function getPointAt(line: MeasuredLine, alongM: number): LngLat {
  const edgeIndex = findEdgeIndex(line, alongM);
  const fraction = getFraction(
    alongM - line.distancesM[edgeIndex],
    getEdgeLengthM(line, edgeIndex)
  );
  return interpolateEdge(line, edgeIndex, fraction);
}

export function getBearingAt(line: MeasuredLine, alongM: number): number {
  const edgeIndex = findEdgeIndex(line, alongM);
  return getBearingDeg(line.points[edgeIndex], line.points[edgeIndex + 1]);
}

/** The points of the line between two distances along it. */
export function sliceLine(
  line: MeasuredLine,
  fromM: number,
  toM: number
): LngLat[] {
  const innerPoints = line.points.slice(
    findEdgeIndex(line, fromM) + 1,
    findEdgeIndex(line, toM) + 1
  );
  return [getPointAt(line, fromM), ...innerPoints, getPointAt(line, toM)];
}

/** The point nearest to `position` on the edges that touch [fromM, toM]. */
export function projectOntoLine(
  line: MeasuredLine,
  position: LngLat,
  fromM = 0,
  toM = line.lengthM
): LineProjection {
  const firstIndex = findEdgeIndex(line, fromM);
  const lastIndex = findEdgeIndex(line, toM);
  let nearest = projectOntoEdge(line, firstIndex, position);
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const projection = projectOntoEdge(line, index, position);
    if (projection.lateralM < nearest.lateralM) {
      nearest = projection;
    }
  }
  return nearest;
}

function projectOntoEdge(
  line: MeasuredLine,
  edgeIndex: number,
  position: LngLat
): LineProjection {
  const start = line.points[edgeIndex];
  const [edgeEastM, edgeNorthM] = getOffsetM(start, line.points[edgeIndex + 1]);
  const [eastM, northM] = getOffsetM(start, position);
  const fraction = getFraction(
    eastM * edgeEastM + northM * edgeNorthM,
    edgeEastM ** 2 + edgeNorthM ** 2
  );
  const point = interpolateEdge(line, edgeIndex, fraction);
  const alongM =
    line.distancesM[edgeIndex] + fraction * getEdgeLengthM(line, edgeIndex);
  return { point, edgeIndex, alongM, lateralM: getDistanceM(position, point) };
}

function getEdgeLengthM(line: MeasuredLine, edgeIndex: number): number {
  return line.distancesM[edgeIndex + 1] - line.distancesM[edgeIndex];
}

function getFraction(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.min(1, Math.max(0, part / whole));
}

function interpolateEdge(
  line: MeasuredLine,
  edgeIndex: number,
  fraction: number
): LngLat {
  const [startLng, startLat] = line.points[edgeIndex];
  const [endLng, endLat] = line.points[edgeIndex + 1];
  return [
    startLng + fraction * (endLng - startLng),
    startLat + fraction * (endLat - startLat),
  ];
}
