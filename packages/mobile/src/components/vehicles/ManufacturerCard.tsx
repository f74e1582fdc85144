import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MANUFACTURER_PRESET } from '../../domain/vehicles/presets';
import { useSizeDescription } from '../../hooks/useSizeDescription';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { RadioCard } from '../ui/RadioCard';
import { CheckedLabel } from './CheckedLabel';
import { VehicleSilhouette } from './VehicleSilhouette';

const SILHOUETTE_WIDTH_SHARE = 0.26;

interface ManufacturerCardProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function ManufacturerCard({
  isSelected,
  onSelect,
}: ManufacturerCardProps): ReactElement {
  const { t } = useTranslation('vehicles');
  const { id, dimensions } = MANUFACTURER_PRESET;
  const sizeDescription = useSizeDescription(dimensions);
  const silhouetteWidth = useWindowDimensions().width * SILHOUETTE_WIDTH_SHARE;

  return (
    <RadioCard
      isSelected={isSelected}
      contentStyle={styles.card}
      onSelect={onSelect}
    >
      <VehicleSilhouette
        dimensions={dimensions}
        width={silhouetteWidth}
        isActive={isSelected}
        isCropped
      />
      <View style={styles.text}>
        <AppText variant="headline">{t(`preset.${id}`)}</AppText>
        <AppText variant="footnote" color="textSecondary" style={styles.size}>
          {sizeDescription}
        </AppText>
        <CheckedLabel text={t('source.manufacturer')} />
      </View>
      <View style={styles.check}>{isSelected && <CheckMark />}</View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
  },
  text: { flex: 1, marginLeft: spacing.md },
  size: { marginBottom: spacing.xxs },
  check: { width: sizes.icon.large },
});
