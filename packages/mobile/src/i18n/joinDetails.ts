/** Joins the parts that are present: "Street · Taormina". */
export function joinDetails(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
