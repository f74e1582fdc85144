import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Drive } from '../../domain/guidance/drive';
import { summarizeTrip } from '../../domain/guidance/itinerary';
import { getScoreBand } from '../../domain/scoreBand';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ScoreRing } from '../ui/ScoreRing';
import { FigureRow } from './FigureRow';

export function TripSummaryCard({ drive }: { drive: Drive }): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatDistance, formatDuration } = useFormatters();
  const vehicle = useVehicleNoun();
  const styles = useStyles();
  const { distanceM, tightM, score, isGuess, savedTightM } = summarizeTrip(
    drive.itinerary
  );
  const figures = [
    { value: formatDuration(drive.trip.drivingS), label: t('figure.driving') },
    { value: formatDistance(distanceM), label: t('figure.distance') },
    {
      value: formatDistance(tightM),
      label: t(isGuess ? 'figure.assumedTight' : 'figure.tight'),
    },
  ];
  return (
    <Card style={styles.card}>
      <FigureRow figures={figures} />
      <View accessible style={styles.verdict}>
        <ScoreRing score={score} isGuess={isGuess} />
        <View style={styles.text}>
          <AppText variant="label">
            {t(`arrival.verdict.${getScoreBand(score, !isGuess)}`, { vehicle })}
          </AppText>
          {(isGuess || savedTightM > 0) && (
            <AppText variant="footnote" color="textSecondary">
              {isGuess
                ? t('arrival.guessText')
                : t('arrival.saved', { distance: formatDistance(savedTightM) })}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 14, paddingTop: 14 },
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: 14,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
