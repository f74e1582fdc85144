import type { LngLat } from '../../src/domain/apiTypes';
import { clamp } from '../../src/domain/clamp';
import {
  getAngleBetweenDeg,
  getBearingAt,
  getPointAt,
  movePoint,
  projectOntoLine,
  toPosition,
  type MeasuredLine,
} from '../../src/domain/geo';
import type { GuidanceRoute } from '../../src/domain/guidance/guidanceRoute';
import { getPlannedSpeedMps } from '../../src/domain/guidance/maneuvers';
import type { LocationFix } from '../../src/domain/locationFix';

const ACCELERATION_MPS2 = 1.5;
const BRAKING_MPS2 = 3;
const CORNER_SPEED_MPS = 4;
const CORNER_ANGLE_DEG = 60;
const LOOK_AHEAD_S = 3;
const DEVIATION_M = 60;
const EXACT_ACCURACY_M = 5;

export interface VehicleState {
  point: LngLat;
  alongM: number;
  speedMps: number;
  headingDeg: number | null;
}

export function parkVehicle(point: LngLat, alongM = 0): VehicleState {
  return { point, alongM, speedMps: 0, headingDeg: null };
}

/** Drives for one second, at `speedFactor` times the planned speed. */
export function advanceVehicle(
  route: GuidanceRoute,
  vehicle: VehicleState,
  speedFactor = 1
): VehicleState {
  const { line } = route;
  const remainingM = line.lengthM - vehicle.alongM;
  const reachableMps = clamp(
    speedFactor * getTargetSpeedMps(route, vehicle),
    vehicle.speedMps - BRAKING_MPS2,
    vehicle.speedMps + ACCELERATION_MPS2
  );
  const stoppingMps = Math.sqrt(BRAKING_MPS2 * remainingM);
  const speedMps = Math.min(reachableMps, stoppingMps, remainingM);
  const alongM = Math.min(vehicle.alongM + speedMps, line.lengthM);
  const headingDeg = getBearingAt(line, alongM);
  return { point: getPointAt(line, alongM), alongM, speedMps, headingDeg };
}

/** A point near `from` that is at least 60 m from every part of `line`. */
export function findOffRoutePoint(line: MeasuredLine, from: LngLat): LngLat {
  for (let distanceM = DEVIATION_M; ; distanceM++) {
    for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 10) {
      const point = movePoint(from, bearingDeg, distanceM);
      if (projectOntoLine(line, point).lateralM >= DEVIATION_M) {
        return point;
      }
    }
  }
}

export function buildExactFix(
  { point, speedMps, headingDeg }: VehicleState,
  timestampMs: number
): LocationFix {
  return {
    ...toPosition(point),
    accuracyM: EXACT_ACCURACY_M,
    speedMps,
    headingDeg,
    timestampMs,
  };
}

function getTargetSpeedMps(
  route: GuidanceRoute,
  { alongM, speedMps }: VehicleState
): number {
  const plannedMps = getPlannedSpeedMps(route, alongM);
  const turnDeg = getAngleBetweenDeg(
    getBearingAt(route.line, alongM),
    getBearingAt(route.line, alongM + LOOK_AHEAD_S * speedMps)
  );
  return turnDeg > CORNER_ANGLE_DEG
    ? Math.min(plannedMps, CORNER_SPEED_MPS)
    : plannedMps;
}
