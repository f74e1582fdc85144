import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DIMENSIONS,
  type Dimension,
  type Vehicle,
} from '../../domain/vehicles/vehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CheckedLabel } from './CheckedLabel';
import { EditVehicleButton } from './EditVehicleButton';
import { VehicleSilhouette } from './VehicleSilhouette';

export function ActiveVehicleCard({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactElement {
  const { t } = useTranslation('vehicles');
  return (
    <Card isSelected style={styles.card}>
      <View style={styles.header}>
        <VehicleSilhouette dimensions={vehicle} width={98} isActive isCropped />
        <View accessible style={styles.title}>
          <AppText variant="headline">{vehicle.name}</AppText>
          <View style={styles.status}>
            <CheckedLabel text={t('list.active')} />
            {vehicle.source === 'approximate' ? (
              <Badge label={t('source.approximate')} isOnFill />
            ) : (
              <AppText variant="caption" color="textSecondary">
                {t(`source.${vehicle.source}`)}
              </AppText>
            )}
          </View>
        </View>
        <EditVehicleButton vehicle={vehicle} />
      </View>
      <Figures vehicle={vehicle} />
    </Card>
  );
}

function Figures({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation('vehicles');
  const { formatMetres, formatTonnes } = useFormatters();
  const decimals = vehicle.source === 'approximate' ? 1 : 2;
  const figures: Record<Dimension, string> = {
    widthMirrorsM: formatMetres(vehicle.widthMirrorsM, decimals),
    heightM: formatMetres(vehicle.heightM, decimals),
    weightT: formatTonnes(vehicle.weightT),
    turningCircleM: formatMetres(vehicle.turningCircleM),
  };

  return (
    <View style={styles.figures}>
      {DIMENSIONS.map(dimension => (
        <View key={dimension} accessible>
          <AppText variant="headline">{figures[dimension]}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`dimension.${dimension}.shortLabel`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  title: { flex: 1, gap: 2, marginLeft: spacing.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
