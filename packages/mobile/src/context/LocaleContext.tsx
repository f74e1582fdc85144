import {
  createContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useServices } from './ServicesContext';

export const FormattersContext = createContext<Formatters | null>(null);

/** Provides translations and formatters for the device's locale. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { locale } = useServices();
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(() => createFormatters(locale), [locale]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
