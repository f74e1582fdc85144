import Construction from 'lucide-react-native/icons/construction';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportType } from '../../domain/sharing/sharingQueue';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import type { IconComponent } from '../ui/icon';
import { IconDisc } from '../ui/IconDisc';
import { RadioCard } from '../ui/RadioCard';
import { RoadNarrowsIcon } from '../ui/RoadNarrowsIcon';

const REPORT_TYPES: [ReportType, IconComponent][] = [
  ['too_narrow', RoadNarrowsIcon],
  ['blocked', Construction],
  ['bad_surface', WavesHorizontal],
  ['other', Ellipsis],
];

interface ReportTypeGridProps {
  selectedType: ReportType;
  onSelect: (type: ReportType) => void;
}

export function ReportTypeGrid({
  selectedType,
  onSelect,
}: ReportTypeGridProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { colors } = useTheme();
  const isCompact = useIsShortWindow();
  return (
    <View role="radiogroup" aria-label={t('problem')} style={styles.grid}>
      {REPORT_TYPES.map(([type, icon]) => {
        const isSelected = type === selectedType;
        const color = isSelected ? 'primaryText' : 'textPrimary';
        return (
          <RadioCard
            key={type}
            isSelected={isSelected}
            style={styles.cell}
            contentStyle={[styles.tile, isCompact && styles.compactTile]}
            onSelect={() => onSelect(type)}
          >
            <View style={styles.icons}>
              <IconDisc
                icon={icon}
                size={isCompact ? 28 : 40}
                color={colors[color]}
                backgroundColor={isSelected ? colors.surface : colors.fill}
              />
              {isSelected && <CheckMark />}
            </View>
            <AppText variant="headline" color={color}>
              {t(`type.${type}`)}
            </AppText>
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '45%' },
  tile: { gap: spacing.sm, padding: spacing.md },
  compactTile: { gap: 2, paddingVertical: spacing.sm },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
});
