import type { HazardSection } from './hazardSections';
import type { Progress } from './progress';
import type { Prompt } from './prompt';

const LEAD_S = 15;
const MIN_LEAD_M = 200;
/** Sections that start within this distance of the first share its prompt. */
const GROUP_DISTANCE_M = 150;

interface HazardPromptUpdate {
  /** The number of leading sections that are announced or passed. */
  announcedCount: number;
  prompts: Prompt[];
}

export function updateHazardPrompts(
  sections: HazardSection[],
  announcedCount: number,
  { alongM, speedMps }: Progress
): HazardPromptUpdate {
  const pending = sections.slice(announcedCount);
  const first = pending.find(section => section.toM >= alongM);
  const leadM = Math.max(MIN_LEAD_M, LEAD_S * speedMps);
  if (!first || first.fromM - alongM > leadM) {
    return { announcedCount, prompts: [] };
  }
  const startM = Math.max(first.fromM, alongM);
  const due = pending.filter(
    section => section.fromM <= startM + GROUP_DISTANCE_M
  );
  const group = due.filter(section => section.toM >= alongM);
  return {
    announcedCount: announcedCount + due.length,
    prompts: [
      {
        kind: 'hazard',
        sections: keepWorstPerKind(group),
        distanceM: startM - alongM,
      },
    ],
  };
}

/**
 * The announced section to show. A marginal one comes first, then the one that
 * ends soonest, so that a long climb does not hide the hairpins on it.
 */
export function findActiveHazard(
  sections: HazardSection[],
  announcedCount: number,
  alongM: number
): HazardSection | null {
  const active = sections
    .slice(0, announcedCount)
    .filter(section => section.toM >= alongM)
    .sort(
      (a, b) => Number(b.isMarginal) - Number(a.isMarginal) || a.toM - b.toM
    );
  return active[0] ?? null;
}

function keepWorstPerKind(sections: HazardSection[]): HazardSection[] {
  return sections.filter(
    ({ kind, isMarginal }) =>
      isMarginal ||
      !sections.some(other => other.kind === kind && other.isMarginal)
  );
}
