import type { LngLat } from '../apiTypes';
import { clamp } from '../clamp';
import { getBearingDeg, getDistanceM } from './sphere';

/** A line of two or more points. Edge `i` joins points `i` and `i + 1`. */
export interface MeasuredLine {
  points: LngLat[];
  /** The distance along the line of each point. */
  distancesM: number[];
  lengthM: number;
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
  const { points, distancesM } = line;
  const index = findEdgeIndex(line, alongM);
  const edgeLengthM = distancesM[index + 1] - distancesM[index];
  const fraction =
    edgeLengthM === 0
      ? 0
      : clamp((alongM - distancesM[index]) / edgeLengthM, 0, 1);
  const [startLng, startLat] = points[index];
  const [endLng, endLat] = points[index + 1];
  return [
    startLng + fraction * (endLng - startLng),
    startLat + fraction * (endLat - startLat),
  ];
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
