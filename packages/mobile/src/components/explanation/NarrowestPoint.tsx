import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScoredSegment } from '../../domain/apiTypes';
import {
  findNarrowestSegment,
  getStatedWidthM,
} from '../../domain/explanation/roadWidths';
import { useActiveVehicle } from '../../hooks/useActiveVehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Metric } from '../ui/Metric';
import { RichText } from '../ui/RichText';
import { CrossSection } from './CrossSection';

export function NarrowestPoint({
  segments,
}: {
  segments: ScoredSegment[];
}): ReactNode {
  const { t } = useTranslation(['explanation', 'comparison']);
  const { colors } = useTheme();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const segment = findNarrowestSegment(segments);
  if (!segment) {
    return null;
  }
  const roadWidthM = getStatedWidthM(segment);
  const street = segment.streetName ?? t('comparison:unnamedRoad');
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <CrossSection
        roadWidthM={roadWidthM}
        isWalled={segment.widthSource === 'measured'}
      />
      <View accessible style={isStacked ? styles.stackedText : styles.text}>
        <AppText variant="footnote" color="textSecondary">
          {t('narrowest.title')}
        </AppText>
        <AppText variant="footnote" weight="medium">
          {street}
        </AppText>
        <Clearance roadWidthM={roadWidthM} />
        <View style={styles.source}>
          <Ruler size={sizes.icon.small} color={colors.textSecondary} />
          <RichText variant="footnote" style={styles.text}>
            {t(`narrowest.source.${segment.widthSource}`)}
          </RichText>
        </View>
      </View>
    </Card>
  );
}

function Clearance({ roadWidthM }: { roadWidthM: number }): ReactElement {
  const { t } = useTranslation('explanation');
  const { formatMetres } = useFormatters();
  const spareCm = Math.round(
    100 * (roadWidthM - useActiveVehicle().widthMirrorsM)
  );
  const perMirrorCm = Math.floor(spareCm / 2);
  const width = formatMetres(Math.abs(spareCm) / 100);
  const perMirrorWidth =
    perMirrorCm < 100 ? `${perMirrorCm} cm` : formatMetres(perMirrorCm / 100);
  return (
    <>
      <Metric
        isTabular
        text={t(spareCm < 0 ? 'narrowest.short' : 'narrowest.spare', { width })}
      />
      <AppText variant="footnote" color="textSecondary">
        {spareCm > 0
          ? t('narrowest.perMirror', { width: perMirrorWidth })
          : t('narrowest.noRoom')}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row' },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
