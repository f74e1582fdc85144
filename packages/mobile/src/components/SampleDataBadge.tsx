import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoverage } from '../context/CoverageContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { Badge } from './ui/Badge';

/** Floats over a map while the server's roads are generated samples. */
export function SampleDataBadge(): ReactNode {
  const { t } = useTranslation();
  const { isSample } = useCoverage();
  const styles = useStyles();
  return (
    isSample && (
      <Badge tone="fair" label={t('sampleData')} style={styles.badge} />
    )
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  badge: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    pointerEvents: 'none',
    ...shadows.floating,
  },
}));
