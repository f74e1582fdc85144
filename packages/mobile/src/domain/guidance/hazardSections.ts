import type { Hazard } from '../apiTypes';
import type { LineRange } from '../geo';

const MAX_GAP_M = 300;

/** Nearby hazards of one kind, with the worst width or gradient among them. */
export interface HazardSection
  extends
    LineRange,
    Pick<Hazard, 'kind' | 'widthM' | 'gradientPercent' | 'isMarginal'> {
  hazardCount: number;
}

/**
 * Returns sections in route order. A marginal hazard never joins a section
 * that is not marginal, so it gets its own warning.
 */
export function mergeHazards(hazards: (Hazard & LineRange)[]): HazardSection[] {
  const sections: HazardSection[] = [];
  const lastIndexByGroup = new Map<string, number>();
  for (const hazard of [...hazards].sort((a, b) => a.fromM - b.fromM)) {
    const { kind, widthM, gradientPercent, isMarginal, fromM, toM } = hazard;
    const section = {
      kind,
      widthM,
      gradientPercent,
      isMarginal,
      fromM,
      toM,
      hazardCount: 1,
    };
    const group = `${kind}:${isMarginal}`;
    const index = lastIndexByGroup.get(group);
    if (index !== undefined && fromM - sections[index].toM <= MAX_GAP_M) {
      sections[index] = extendSection(sections[index], section);
    } else {
      lastIndexByGroup.set(group, sections.length);
      sections.push(section);
    }
  }
  return sections;
}

function extendSection(
  section: HazardSection,
  next: HazardSection
): HazardSection {
  return {
    ...section,
    toM: Math.max(section.toM, next.toM),
    widthM: selectValue(Math.min, section.widthM, next.widthM),
    gradientPercent: selectValue(
      Math.max,
      section.gradientPercent,
      next.gradientPercent
    ),
    hazardCount: section.hazardCount + next.hazardCount,
  };
}

function selectValue(
  select: (first: number, second: number) => number,
  first: number | null,
  second: number | null
): number | null {
  return first === null || second === null
    ? (first ?? second)
    : select(first, second);
}
