import { projectOntoLine, toLngLat } from '../geo';
import type { Prompt } from './prompt';
import { ENTRY_DISTANCE_M } from './routeEntry';
import { isOppositeHeading } from './routeMatching';
import type { TrackingInput } from './tracking';

export type JoinHint = Extract<Prompt, { kind: 'joinRoute' | 'turnAround' }>;

/** What a driver who is not on the route must do to get onto it. */
export function getJoinHint({
  route,
  fix,
  courseDeg,
}: Pick<TrackingInput, 'route' | 'fix' | 'courseDeg'>): JoinHint {
  const nearest = projectOntoLine(route.line, toLngLat(fix));
  const isFacingBack =
    nearest.lateralM <= ENTRY_DISTANCE_M &&
    isOppositeHeading(route.line, nearest, courseDeg);
  return isFacingBack
    ? { kind: 'turnAround' }
    : { kind: 'joinRoute', distanceM: nearest.lateralM };
}
