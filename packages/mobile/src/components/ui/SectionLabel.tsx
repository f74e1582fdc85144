import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

export function SectionLabel(props: AppTextProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="footnote"
      weight="semibold"
      color="textSecondary"
      {...props}
    />
  );
}
