import type { HazardSection } from './hazardSections';
import type { RerouteFailure } from './reroute';

/** Something to say. The words are chosen in the app's language elsewhere. */
export type Prompt =
  | { kind: 'instruction'; instruction: string }
  | { kind: 'advanceNotice'; instruction: string; distanceM: number }
  | { kind: 'continue'; distanceM: number }
  | { kind: 'hazard'; sections: HazardSection[]; distanceM: number }
  | { kind: 'joinRoute'; distanceM: number }
  | { kind: 'turnAround' }
  | { kind: 'rerouting' }
  | { kind: 'closedZone' }
  | { kind: 'longerWalk'; distanceM: number }
  | { kind: 'rerouteFailed'; failure: RerouteFailure }
  | { kind: 'arrival' };
