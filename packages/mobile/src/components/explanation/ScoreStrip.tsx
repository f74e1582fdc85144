import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStripSegments } from '../../domain/explanation/scoreStrip';
import type { ScoredRoute } from '../../domain/routes/scoredRoute';
import { getScoreBand } from '../../domain/scoreBand';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { tones } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

const BAR_COUNT = 42;
const MAX_BAR_HEIGHT = 32;

export function ScoreStrip({ route }: { route: ScoredRoute }): ReactNode {
  const { t } = useTranslation('explanation');
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const bars = getStripSegments(route.score.segments, BAR_COUNT);
  if (bars.length === 0) {
    return null;
  }
  const lowestScore = Math.min(...bars.map(({ score }) => score));
  return (
    <View
      accessible
      role="img"
      aria-label={t('strip.label', { score: lowestScore })}
    >
      <View style={styles.bars}>
        {bars.map(({ score, known }, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: (MAX_BAR_HEIGHT * score) / 100,
                backgroundColor:
                  colors[tones[getScoreBand(score, known)].graphic],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <AppText variant="caption" color="textSecondary">
          {t('strip.start')}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.caption}
        >
          {t('strip.caption')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDistance(route.candidate.distanceM)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2.5,
  },
  bar: { flex: 1, minHeight: 5, borderRadius: 2.5 },
  captions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xxs },
  caption: { flex: 1 },
});
