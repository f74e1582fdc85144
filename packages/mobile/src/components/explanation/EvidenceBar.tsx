import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScoredSegment } from '../../domain/apiTypes';
import { getEvidenceShares } from '../../domain/explanation/roadWidths';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { RichText } from '../ui/RichText';

/** Where the route's widths come from, by share of its length. */
export function EvidenceBar({
  segments,
}: {
  segments: ScoredSegment[];
}): ReactElement {
  const { t } = useTranslation('explanation');
  const styles = useStyles();
  const shares = getEvidenceShares(segments);
  return (
    <View accessible style={styles.container}>
      <View style={styles.bar}>
        {shares.map(({ evidence, percent }) => (
          <View
            key={evidence}
            style={[styles.swatch, styles[evidence], { flex: percent }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ evidence, percent }) => (
          <View key={evidence} style={styles.entry}>
            <View style={[styles.swatch, styles[evidence]]} />
            <RichText variant="caption" color="textSecondary">
              {t(`data.share.${evidence}`, { percent })}
            </RichText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs, paddingVertical: spacing.xs },
  bar: { flexDirection: 'row', gap: 2 },
  swatch: { minWidth: 8, height: 8, borderRadius: 3 },
  mapped: { backgroundColor: colors.primaryText },
  measured: { backgroundColor: colors.primaryText, opacity: 0.55 },
  estimated: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  unknown: { backgroundColor: colors.scoreUnknown },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
