import { FormattersContext } from '../context/LocaleContext';
import { useRequiredContext } from '../context/useRequiredContext';
import type { Formatters } from '../i18n/formatters';

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'LocaleProvider');
}
