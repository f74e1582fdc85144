import { countCodePoints } from '../codePoints';

export const MAX_NOTE_LENGTH = 200;

export function isNoteTooLong(note: string): boolean {
  return countCodePoints(note) > MAX_NOTE_LENGTH;
}

/** Removes outer white space, and NUL, which the server refuses. */
export function cleanNote(note: string): string {
  return note.replaceAll('\0', '').trim();
}
