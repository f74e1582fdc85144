import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  APPROXIMATE_PRESETS,
  type VehiclePreset,
} from '../../domain/vehicles/presets';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { IconDisc } from '../ui/IconDisc';
import { RadioCard } from '../ui/RadioCard';
import { Touchable } from '../ui/Touchable';
import { VehicleSilhouette } from './VehicleSilhouette';

interface PresetGridProps {
  selectedPreset: VehiclePreset;
  onSelect: (preset: VehiclePreset) => void;
  onCustomPress: () => void;
}

interface TileProps {
  style: ViewStyle;
  onPress: () => void;
}

interface PresetTileProps extends TileProps {
  preset: VehiclePreset;
  isSelected: boolean;
}

export function PresetGrid({
  selectedPreset,
  onSelect,
  onCustomPress,
}: PresetGridProps): ReactElement {
  const cellStyle = useIsLargeText() ? styles.halfCell : styles.thirdCell;
  return (
    <View style={styles.grid}>
      {APPROXIMATE_PRESETS.map(preset => (
        <PresetTile
          key={preset.id}
          preset={preset}
          isSelected={preset === selectedPreset}
          style={cellStyle}
          onPress={() => onSelect(preset)}
        />
      ))}
      <CustomTile style={cellStyle} onPress={onCustomPress} />
    </View>
  );
}

function PresetTile({
  preset,
  isSelected,
  style,
  onPress,
}: PresetTileProps): ReactElement {
  const { t } = useTranslation('vehicles');
  const { formatMetres } = useFormatters();
  return (
    <RadioCard
      isSelected={isSelected}
      style={style}
      contentStyle={styles.tile}
      onSelect={onPress}
    >
      <View style={styles.picture}>
        <VehicleSilhouette
          dimensions={preset.dimensions}
          width={90}
          isActive={isSelected}
        />
      </View>
      <AppText variant="label" align="center">
        {t(`preset.${preset.id}`)}
      </AppText>
      <View style={styles.detail}>
        <AppText variant="footnote" color="textSecondary">
          {formatMetres(preset.dimensions.widthMirrorsM)}
        </AppText>
        <Badge label={t('source.approximate')} isOnFill={isSelected} />
      </View>
      <View style={styles.check}>
        {isSelected && <CheckMark size={sizes.icon.small} />}
      </View>
    </RadioCard>
  );
}

function CustomTile({ style, onPress }: TileProps): ReactElement {
  const { t } = useTranslation('vehicles');
  return (
    <Touchable style={style} onPress={onPress}>
      <Card style={styles.tile}>
        <View style={styles.picture}>
          <IconDisc icon={Plus} tone="primary" size={40} />
        </View>
        <AppText variant="label" color="primaryText">
          {t('source.custom')}
        </AppText>
        <View style={styles.detail}>
          <AppText variant="footnote" color="textSecondary">
            {t('setup.customDetail')}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thirdCell: { flexGrow: 1, flexBasis: '30%' },
  halfCell: { flexGrow: 1, flexBasis: '45%' },
  tile: {
    flexGrow: 1,
    minHeight: 118,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingVertical: spacing.sm,
  },
  picture: { height: 46, justifyContent: 'flex-end', marginBottom: 2 },
  detail: {
    minHeight: sizes.badge,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  // On the corner, clear of the tallest silhouette.
  check: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
