import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUTE_KINDS } from '../../domain/routes/routeSelection';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { CardRow } from './CardRow';
import { CardText } from './CardText';

export function SkeletonCards(): ReactElement {
  const { t } = useTranslation('comparison');
  const styles = useStyles();
  return (
    <CardRow>
      {ROUTE_KINDS.map(kind => (
        <Card key={kind} aria-hidden style={styles.card}>
          <CardText variant="label" weight="semibold" color="textSecondary">
            {t(`kind.${kind}`)}
          </CardText>
          <Skeleton width="70%" height={26} />
          <Skeleton width="85%" height={11} />
          <View style={styles.score}>
            <View style={styles.ring} />
            <Skeleton width={34} height={12} />
          </View>
          <Skeleton width="75%" height={12} />
          <Skeleton height={sizes.badge} style={styles.badge} />
          <Skeleton width="80%" height={12} style={styles.link} />
          <Skeleton height={sizes.button.small} radius={radii.smallButton} />
        </Card>
      ))}
    </CardRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingTop: 11,
    paddingBottom: 7,
    paddingHorizontal: 9,
  },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: 3,
  },
  ring: {
    width: 46,
    height: 46,
    borderWidth: 4.5,
    borderRadius: radii.round,
    borderColor: colors.fill,
  },
  badge: { marginTop: spacing.xxs },
  link: { alignSelf: 'center', marginVertical: spacing.sm },
}));
