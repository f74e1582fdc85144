import type { ScoredSegment } from '../apiTypes';
import { compareSegments, sumLengthsM } from '../routes/segmentGroups';

/** Cuts the route into `barCount` equal spans and returns the worst of each. */
export function getStripSegments(
  segments: ScoredSegment[],
  barCount: number
): ScoredSegment[] {
  const totalM = sumLengthsM(segments);
  const bars: ScoredSegment[] = [];
  let endM = 0;
  for (const segment of segments) {
    const firstIndex = Math.floor((endM * barCount) / totalM);
    endM += segment.lengthM;
    const endIndex = Math.ceil((endM * barCount) / totalM);
    for (let index = firstIndex; index < endIndex; index++) {
      if (index === bars.length || compareSegments(segment, bars[index]) < 0) {
        bars[index] = segment;
      }
    }
  }
  return bars;
}
