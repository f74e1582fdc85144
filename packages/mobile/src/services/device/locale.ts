import { getLocales } from 'react-native-localize';

import { resources } from '../../i18n/resources';

/** The first of the phone's preferred locales whose language the app has. */
export function getDeviceLocale(): string {
  const locales = getLocales();
  const locale = locales.find(({ languageCode }) => languageCode in resources);
  return (locale ?? locales[0]).languageTag;
}
