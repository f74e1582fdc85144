/** A positive duration is at least one minute. */
export function roundToMinutes(durationS: number): number {
  return durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
}
