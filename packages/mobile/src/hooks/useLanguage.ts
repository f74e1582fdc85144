import { useServices } from '../context/ServicesContext';
import type { Language } from '../domain/apiTypes';
import { getLanguage } from '../i18n/language';

export function useLanguage(): Language {
  return getLanguage(useServices().locale);
}
