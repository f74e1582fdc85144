import { getLanguage } from '../../src/i18n/language';
import { resources } from '../../src/i18n/resources';

function listPlaceholders(node: object | string, keyPath = ''): string[] {
  if (typeof node === 'string') {
    const placeholders = new Set(node.match(/{{(?!count}})\w+/g));
    return [...placeholders].map(placeholder => `${keyPath} ${placeholder}`);
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listPlaceholders(child, `${keyPath}.${key}`)
  );
}

it('uses no placeholder in Italian that the English text lacks', () => {
  const english = new Set(listPlaceholders(resources.en));

  expect(
    listPlaceholders(resources.it).filter(
      placeholder => !english.has(placeholder)
    )
  ).toEqual([]);
});

it.each([
  ['it', 'it'],
  ['it-CH', 'it'],
  ['en-IT', 'en'],
  ['fr-FR', 'en'],
])('maps the locale %s to the language %s', (locale, expected) => {
  expect(getLanguage(locale)).toBe(expected);
});
