import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveVehicle } from '../../hooks/useActiveVehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { VehicleSilhouette } from './VehicleSilhouette';

interface VehicleChipProps {
  variant: 'floating' | 'filled';
  onPress: () => void;
}

/** Shows the active vehicle. */
export function VehicleChip({
  variant,
  onPress,
}: VehicleChipProps): ReactElement {
  const { t } = useTranslation('vehicles');
  const { colors } = useTheme();
  const { formatMetres } = useFormatters();
  const styles = useStyles();
  const vehicle = useActiveVehicle();
  const isApproximate = vehicle.source === 'approximate';
  const detail = isApproximate
    ? t('source.approximate')
    : formatMetres(vehicle.widthMirrorsM, 2);

  return (
    <Touchable
      aria-label={t('chipLabel', { name: vehicle.name, detail })}
      style={[styles.chip, styles[variant]]}
      onPress={onPress}
    >
      <View>
        <VehicleSilhouette dimensions={vehicle} width={44} isActive isCropped />
      </View>
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {vehicle.name}
      </AppText>
      <View style={styles.detail}>
        {isApproximate ? (
          <Badge label={detail} isOnFill={variant === 'filled'} />
        ) : (
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        )}
        <ChevronDown size={sizes.icon.small} color={colors.textSecondary} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
  filled: { backgroundColor: colors.fill },
  name: { flexShrink: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
