import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Step } from '../../domain/apiTypes';
import {
  findAvoidableRoads,
  type AvoidableRoad,
} from '../../domain/guidance/avoidableRoads';
import type { GuidanceState } from '../../domain/guidance/guidanceState';
import { useBackHandler } from '../../hooks/useBackHandler';
import { lowerFirst } from '../../i18n/lowerFirst';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CloseButton } from '../ui/CloseButton';
import { Touchable } from '../ui/Touchable';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 30;

interface AvoidRoadPickerProps {
  guidance: GuidanceState;
  onSelect: (road: AvoidableRoad) => void;
  onClose: () => void;
}

export function AvoidRoadPicker({
  guidance,
  onSelect,
  onClose,
}: AvoidRoadPickerProps): ReactElement {
  const { t } = useTranslation('guidance');
  // The options must not change under the driver's finger.
  const [openedAt] = useState(guidance);
  const { maneuverType } = openedAt.route.maneuvers[openedAt.maneuverIndex];
  useBackHandler(onClose);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {t('avoid.title')}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('avoid.text')}
          </AppText>
        </View>
        <CloseButton onPress={onClose} />
      </View>
      <View style={styles.options}>
        {findAvoidableRoads(openedAt).map(road => (
          <RoadOption
            key={road.relation}
            road={road}
            maneuverType={road.relation === 'ahead' ? 'continue' : maneuverType}
            onPress={() => onSelect(road)}
          />
        ))}
      </View>
    </>
  );
}

interface RoadOptionProps {
  road: AvoidableRoad;
  maneuverType: Step['maneuverType'];
  onPress: () => void;
}

function RoadOption({
  road,
  maneuverType,
  onPress,
}: RoadOptionProps): ReactElement {
  const { t } = useTranslation('guidance');
  const iconProps = { size: ICON_SIZE, color: useTheme().colors.primaryText };
  const streetName = road.streetName ?? t('avoid.unnamedRoad');
  const relation = t(`avoid.${road.relation}`);
  return (
    <Touchable
      aria-label={t('avoid.option', {
        streetName,
        relation: lowerFirst(relation),
      })}
      onPress={onPress}
    >
      <Card style={styles.option}>
        {road.relation === 'hazard' ? (
          <TriangleAlert {...iconProps} />
        ) : (
          <ManeuverIcon type={maneuverType} {...iconProps} />
        )}
        <View style={styles.text}>
          <AppText variant="headline">{streetName}</AppText>
          <AppText variant="paragraph" color="textSecondary">
            {relation}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
