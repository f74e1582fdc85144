import { getLocales, type Locale } from 'react-native-localize';

import { getDeviceLocale } from '../../../src/services/device/locale';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

it.each([
  ['it-IT', ['it-IT', 'en-GB']],
  ['it-CH', ['de-CH', 'it-CH', 'en-GB']],
  ['de-DE', ['de-DE', 'fr-FR']],
])('selects %s from %j', (expectedTag, languageTags) => {
  jest
    .mocked(getLocales)
    .mockReturnValue(
      languageTags.map(
        languageTag =>
          ({ languageTag, languageCode: languageTag.slice(0, 2) }) as Locale
      )
    );

  expect(getDeviceLocale()).toBe(expectedTag);
});
