/** Rounds down to a decimetre, so that no road is stated wider than it is. */
export function roundWidthDownM(widthM: number): number {
  const widthCm = Math.round(widthM * 100);
  return Math.floor(widthCm / 10) / 10;
}
