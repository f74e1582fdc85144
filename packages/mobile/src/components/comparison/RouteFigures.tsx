import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteScore } from '../../domain/apiTypes';
import { roundToMinutes } from '../../domain/duration';
import { getExtraMin } from '../../domain/routes/routeComparison';
import type { RouteOption } from '../../domain/routes/routeSelection';
import { getWidthWarning } from '../../domain/routes/widthWarning';
import { getScoreBand } from '../../domain/scoreBand';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme/metrics';
import { tones } from '../../theme/tones';
import { typography } from '../../theme/typography';
import { Badge } from '../ui/Badge';
import { Metric } from '../ui/Metric';
import { ScoreRing } from '../ui/ScoreRing';
import { CardText } from './CardText';

/** From this distance, "4.1 km · +4 min" no longer fits on one line. */
const LONG_DISTANCE_M = 9_950;

interface RouteFiguresProps {
  option: RouteOption;
  options: RouteOption[];
}

export function RouteFigures({
  option,
  options,
}: RouteFiguresProps): ReactElement {
  const { t } = useTranslation('comparison');
  const { formatDistance, formatDuration } = useFormatters();
  const { candidate, score } = option.route;
  const widthWarning = getWidthWarning(option.route);
  const hasHours = options.some(
    ({ route }) => roundToMinutes(route.candidate.durationS) > 60
  );
  return (
    <>
      {hasHours ? (
        <CardText variant="headline" weight="bold" style={styles.hours}>
          {formatDuration(candidate.durationS)}
        </CardText>
      ) : (
        <Metric text={formatDuration(candidate.durationS)} />
      )}
      <DistanceLines option={option} options={options} />
      <ScoreSummary score={score} />
      <CardText variant="footnote">
        {t('card.tight', { length: formatDistance(score.tightM) })}
      </CardText>
      {score.unknownLengthM > 0 && (
        <CardText variant="badge" color="textSecondary" numberOfLines={2}>
          {t('card.assumed', { length: formatDistance(score.unknownLengthM) })}
        </CardText>
      )}
      {widthWarning && (
        <Badge
          tone="tight"
          label={t(`card.${widthWarning}`)}
          style={styles.warning}
        />
      )}
    </>
  );
}

/** Takes the same number of lines on every card, so that the rings align. */
function DistanceLines({ option, options }: RouteFiguresProps): ReactElement {
  const { t } = useTranslation('comparison');
  const { formatDistance, formatDuration } = useFormatters();
  const distance = formatDistance(option.route.candidate.distanceM);
  const extraMin = getExtraMin(option, options);
  const extraTime = extraMin > 0 && `+${formatDuration(extraMin * 60)}`;
  const needsTwoLines = options.some(
    ({ sameAs, route }) =>
      sameAs !== null || route.candidate.distanceM >= LONG_DISTANCE_M
  );
  if (!needsTwoLines) {
    return (
      <CardText color="textSecondary">
        {joinDetails([distance, extraTime])}
      </CardText>
    );
  }
  const isQuickest =
    option.kind === 'fastest' || options[0].route.score.excluded;
  return (
    <>
      <CardText color="textSecondary">{distance}</CardText>
      {option.sameAs ? (
        <CardText color="primaryText" weight="semibold">
          {t('card.sameAs', { kind: t(`kind.${option.sameAs}`) })}
        </CardText>
      ) : (
        <CardText color="textSecondary">
          {extraTime || t(isQuickest ? 'card.quickest' : 'card.sameTime')}
        </CardText>
      )}
    </>
  );
}

function ScoreSummary({ score }: { score: RouteScore }): ReactElement {
  const { t } = useTranslation(['comparison', 'common']);
  const isGuess = score.confidence === 'low';
  const band = getScoreBand(score.score, !isGuess);
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.score, isCompact && styles.compactScore]}>
      <ScoreRing
        score={score.score}
        isGuess={isGuess}
        size={isCompact ? 'small' : 'large'}
      />
      <CardText variant="footnote" weight="semibold" color={tones[band].text}>
        {isGuess ? t('card.guess') : t(`common:band.${band}`)}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  hours: { lineHeight: typography.metric.lineHeight },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.sm,
  },
  compactScore: { marginVertical: spacing.xxs },
  warning: { alignSelf: 'flex-start', marginTop: spacing.xxs },
});
