import Ban from 'lucide-react-native/icons/ban';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteOption } from '../../domain/routes/routeSelection';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import type { IconProps } from '../ui/icon';
import { Touchable } from '../ui/Touchable';
import { CardText } from './CardText';
import { ExclusionDetails } from './ExclusionDetails';
import { RouteFigures } from './RouteFigures';

interface RouteCardProps {
  option: RouteOption;
  options: RouteOption[];
  isSelected: boolean;
  onSelect: () => void;
  onExplain: () => void;
  onStart: () => void;
}

export function RouteCard(props: RouteCardProps): ReactElement {
  const { t } = useTranslation('comparison');
  const { option, isSelected, onExplain, onStart } = props;
  const { excluded } = option.route.score;
  const kind = t(`kind.${option.kind}`);
  return (
    <Card
      role="group"
      aria-label={kind}
      isSelected={isSelected && !excluded}
      isMuted={excluded}
      style={styles.card}
    >
      {excluded ? (
        <View accessible style={styles.summary}>
          <CardText variant="label" weight="semibold" color="textSecondary">
            {kind}
          </CardText>
          <ExclusionDetails score={option.route.score} />
        </View>
      ) : (
        <RouteSummary {...props} />
      )}
      <Touchable
        aria-label={t('card.whyLabel', { kind })}
        style={styles.centeredRow}
        onPress={onExplain}
      >
        <CardText variant="footnote" weight="semibold" color="primaryText">
          {t('card.why')}
        </CardText>
      </Touchable>
      {excluded ? (
        <ExcludedLabel />
      ) : (
        <Button
          label={t('card.start')}
          aria-label={t('card.startLabel', { kind })}
          size="small"
          variant={isSelected ? 'primary' : 'secondaryAccent'}
          icon={isSelected ? StartIcon : undefined}
          style={styles.start}
          onPress={onStart}
        />
      )}
    </Card>
  );
}

function RouteSummary({
  option,
  options,
  isSelected,
  onSelect,
}: RouteCardProps): ReactElement {
  const { t } = useTranslation('comparison');
  const { confidence } = option.route.score;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={styles.selector}
      onPress={onSelect}
    >
      <View style={styles.summary}>
        <View style={styles.title}>
          <CardText
            variant="label"
            weight="semibold"
            color={isSelected ? 'primaryText' : 'textPrimary'}
          >
            {t(`kind.${option.kind}`)}
          </CardText>
          {isSelected && <CheckMark size={sizes.icon.small} />}
        </View>
        <RouteFigures option={option} options={options} />
      </View>
      <Badge
        label={t(`confidence.${confidence}`)}
        tone={confidence === 'high' ? 'neutral' : 'fair'}
        isOnFill={isSelected}
        style={styles.confidence}
      />
    </Touchable>
  );
}

function ExcludedLabel(): ReactElement {
  const { t } = useTranslation('comparison');
  const { colors } = useTheme();
  return (
    <View style={styles.centeredRow}>
      <Ban size={sizes.icon.inline} color={colors.textSecondary} />
      <CardText variant="label" weight="semibold" color="textSecondary">
        {t('card.excluded')}
      </CardText>
    </View>
  );
}

function StartIcon({ color }: IconProps): ReactElement {
  return <Navigation2 size={sizes.icon.inline} color={color} fill={color} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: 7 },
  selector: { flexGrow: 1 },
  summary: { flexGrow: 1, paddingTop: 11, paddingLeft: 9, paddingRight: 2 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 5,
  },
  confidence: {
    marginTop: spacing.sm,
    marginHorizontal: 7,
    paddingHorizontal: 0,
  },
  centeredRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  start: { marginHorizontal: 7 },
});
