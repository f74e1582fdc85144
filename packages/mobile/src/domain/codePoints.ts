/** The length as the server counts it. `text.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
