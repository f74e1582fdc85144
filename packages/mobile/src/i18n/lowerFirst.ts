/** Turns a sentence into a clause. Its first word must not be a name. */
export function lowerFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
