import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RouteOption } from '../../domain/routes/routeSelection';
import { findExceededLimit } from '../../domain/routes/scoredRoute';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { RestrictionSign } from '../comparison/RestrictionSign';
import { AppText } from '../ui/AppText';
import { CloseButton } from '../ui/CloseButton';
import { ScoreRing } from '../ui/ScoreRing';

interface ExplanationHeaderProps {
  option: RouteOption;
  onClose: () => void;
}

export function ExplanationHeader({
  option,
  onClose,
}: ExplanationHeaderProps): ReactElement {
  const { t } = useTranslation(['explanation', 'comparison']);
  const { formatDistance, formatDuration } = useFormatters();
  const styles = useStyles();
  const { candidate, score } = option.route;
  const exceededLimit = findExceededLimit(score);
  return (
    <View style={styles.header}>
      {exceededLimit ? (
        <RestrictionSign restriction={exceededLimit} size={46} />
      ) : (
        <ScoreRing score={score.score} isGuess={score.confidence === 'low'} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {t('title')}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('summary', {
            kind: t(`comparison:kind.${option.kind}`),
            duration: formatDuration(candidate.durationS),
            distance: formatDistance(candidate.distanceM),
            tight: formatDistance(score.tightM),
          })}
        </AppText>
      </View>
      <CloseButton onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
}));
