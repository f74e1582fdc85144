import { createI18n } from '../../src/i18n/createI18n';
import { resources } from '../../src/i18n/resources';

type Namespace = keyof typeof resources.en;

export type Translate = ReturnType<typeof createTranslate>;

/** Keys take their namespace as a prefix, as in `t('common:close')`. */
export function createTranslate(locale: string) {
  const namespaces = Object.keys(resources.en) as Namespace[];
  return createI18n(locale).getFixedT(null, ['common', ...namespaces]);
}
