/** Rounds a countdown to steps that a driver can read and hear at speed. */
export function roundDistanceM(distanceM: number): number {
  const stepM = getStepM(distanceM);
  return Math.max(0, Math.round(distanceM / stepM) * stepM);
}

function getStepM(distanceM: number): number {
  if (distanceM < 175) {
    return 10;
  }
  return distanceM < 500 ? 50 : 100;
}
