import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteScore } from '../../domain/apiTypes';
import {
  getLimitEntries,
  type LimitEntry,
} from '../../domain/explanation/limitEntries';
import type { ScoredPlan } from '../../domain/routes/scoredRoute';
import { useRestrictionText } from '../../hooks/planning/useRestrictionText';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { useActiveVehicle } from '../../hooks/useActiveVehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { RestrictionSign } from '../comparison/RestrictionSign';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from './Section';

const STATUSES = {
  passed: { icon: Check, color: 'scoreGoodText' },
  check: { icon: TriangleAlert, color: 'scoreFairText' },
  exceeded: { icon: Ban, color: 'scoreTightText' },
} as const;

interface LimitsSectionProps {
  plan: ScoredPlan;
  score: RouteScore;
}

export function LimitsSection({
  plan,
  score,
}: LimitsSectionProps): ReactElement {
  const { t } = useTranslation('explanation');
  const { formatMetres, formatTonnes } = useFormatters();
  const { heightM, weightT } = useActiveVehicle();
  const getRestrictionText = useRestrictionText();
  const entries = getLimitEntries(plan, score);
  return (
    <Section
      title={t('limits.title')}
      detail={t('limits.vehicle', {
        vehicle: useVehicleNoun(),
        height: formatMetres(heightM),
        weight: formatTonnes(weightT),
      })}
      emptyText={
        entries.length === 0 &&
        t(plan.isScorerAvailable ? 'limits.none' : 'limits.unscored')
      }
    >
      <Card style={styles.card}>
        {entries.map((entry, index) => {
          const { nameInSentence, description } = getRestrictionText(entry);
          return (
            <ListRow
              key={index}
              accessible
              title={t(`limits.${entry.status}`, { name: nameInSentence })}
              subtitle={description}
              leading={<RestrictionSign restriction={entry} />}
              trailing={<LimitStatus entry={entry} />}
              hasSeparator={index < entries.length - 1}
              isInset={false}
              minHeight={66}
            />
          );
        })}
      </Card>
    </Section>
  );
}

function LimitStatus({ entry }: { entry: LimitEntry }): ReactNode {
  const { t } = useTranslation('explanation');
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  if (entry.status === 'avoided') {
    return (
      entry.extraMin > 0 && (
        <AppText variant="label">{`+${formatDuration(entry.extraMin * 60)}`}</AppText>
      )
    );
  }
  const { icon: Icon, color } = STATUSES[entry.status];
  return (
    <View style={styles.status}>
      <Icon size={sizes.icon.inline} strokeWidth={2.5} color={colors[color]} />
      <AppText variant="label" color={color}>
        {t(`limits.status.${entry.status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, paddingHorizontal: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
