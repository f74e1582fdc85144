import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Restriction, RouteScore } from '../../domain/apiTypes';
import { findExceededLimit } from '../../domain/routes/scoredRoute';
import { useRestrictionText } from '../../hooks/planning/useRestrictionText';
import { spacing } from '../../theme/metrics';
import { CardText } from './CardText';
import { RestrictionSign } from './RestrictionSign';

export function ExclusionDetails({
  score,
}: {
  score: RouteScore;
}): ReactElement {
  const { t } = useTranslation('comparison');
  const limit = findExceededLimit(score);
  return (
    <>
      <CardText
        variant="footnote"
        weight="semibold"
        color="scoreTightText"
        numberOfLines={3}
        style={styles.message}
      >
        {t('card.noLegalRoute')}
      </CardText>
      {limit && <LimitDetails limit={limit} />}
    </>
  );
}

function LimitDetails({ limit }: { limit: Restriction }): ReactElement {
  const getRestrictionText = useRestrictionText();
  const { name, description, vehicleSize } = getRestrictionText(limit);
  return (
    <>
      <View style={styles.sign}>
        <RestrictionSign restriction={limit} />
      </View>
      <CardText variant="footnote" weight="semibold" numberOfLines={2}>
        {name}
      </CardText>
      <CardText color="textSecondary" numberOfLines={2}>
        {description}
      </CardText>
      {vehicleSize !== null && (
        <CardText color="textSecondary">{vehicleSize}</CardText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xxs },
  sign: {
    alignSelf: 'flex-start',
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
});
