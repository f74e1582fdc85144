import type { ScoredSegment } from '../apiTypes';
import { roundWidthDownM } from '../roundWidth';
import { sumLengthsM } from '../routes/segmentGroups';

type WidthSource = NonNullable<ScoredSegment['widthSource']>;
export type WidthEvidence = WidthSource | 'unknown';

export interface SegmentWithWidth extends ScoredSegment {
  widthM: number;
  widthSource: WidthSource;
}

export interface EvidenceShare {
  evidence: WidthEvidence;
  percent: number;
}

const EVIDENCE_ORDER: WidthEvidence[] = [
  'mapped',
  'measured',
  'estimated',
  'unknown',
];

export function hasWidth(segment: ScoredSegment): segment is SegmentWithWidth {
  return segment.widthM !== null && segment.widthSource !== null;
}

/** Only a mapped width is exact. Any other is rounded down to a decimetre. */
export function getStatedWidthM({
  widthM,
  widthSource,
}: SegmentWithWidth): number {
  return widthSource === 'mapped' ? widthM : roundWidthDownM(widthM);
}

export function findNarrowestSegment(
  segments: ScoredSegment[]
): SegmentWithWidth | null {
  return (
    segments.filter(hasWidth).sort((a, b) => a.widthM - b.widthM)[0] ?? null
  );
}

function getWidthEvidence({
  known,
  widthSource,
}: ScoredSegment): WidthEvidence {
  return known ? (widthSource ?? 'estimated') : 'unknown';
}

export function getEvidenceLengthM(
  segments: ScoredSegment[],
  evidence: WidthEvidence
): number {
  return sumLengthsM(
    segments.filter(segment => getWidthEvidence(segment) === evidence)
  );
}

/** The non-zero shares of the route's length. They add up to 100. */
export function getEvidenceShares(segments: ScoredSegment[]): EvidenceShare[] {
  const totalM = sumLengthsM(segments);
  const toPercent = (lengthM: number) => Math.round((100 * lengthM) / totalM);
  let endM = 0;
  return EVIDENCE_ORDER.map(evidence => {
    const startM = endM;
    endM += getEvidenceLengthM(segments, evidence);
    return { evidence, percent: toPercent(endM) - toPercent(startM) };
  }).filter(({ percent }) => percent > 0);
}
