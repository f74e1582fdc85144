import type { Language } from '../domain/apiTypes';

/** Maps a BCP 47 tag to one of the app's languages. English is the fallback. */
export function getLanguage(locale: string): Language {
  return /^it\b/i.test(locale) ? 'it' : 'en';
}
