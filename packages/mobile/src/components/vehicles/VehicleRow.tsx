import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VehicleDimensions } from '../../domain/apiTypes';
import type { VehicleSource } from '../../domain/vehicles/vehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSizeDescription } from '../../hooks/useSizeDescription';
import { joinDetails } from '../../i18n/joinDetails';
import { sizes, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { VehicleSilhouette } from './VehicleSilhouette';

interface VehicleRowProps {
  name: string;
  source: VehicleSource;
  dimensions: VehicleDimensions;
  hasSeparator: boolean;
  /** A round button at the row's end. */
  action?: ReactElement;
  onPress: () => void;
}

export function VehicleRow({
  name,
  source,
  dimensions,
  hasSeparator,
  action,
  onPress,
}: VehicleRowProps): ReactElement {
  const { t } = useTranslation('vehicles');
  const sizeDescription = useSizeDescription(dimensions);
  const width = useFormatters().formatMetres(dimensions.widthMirrorsM, 2);
  const isLargeText = useIsLargeText();
  const sourceLabel = t(`source.${source}`);
  const isApproximate = source === 'approximate';

  return (
    <View style={styles.container}>
      <ListRow
        title={name}
        subtitle={
          isApproximate ? sizeDescription : joinDetails([width, sourceLabel])
        }
        leading={
          !isLargeText && (
            <View style={styles.silhouette}>
              <VehicleSilhouette dimensions={dimensions} width={82} />
            </View>
          )
        }
        trailing={
          <View style={action && styles.actionSpace}>
            {isApproximate && <Badge label={sourceLabel} />}
          </View>
        }
        hasSeparator={hasSeparator}
        minHeight={action && 64}
        onPress={onPress}
      />
      {/* Screen readers cannot reach a button that is nested in another. */}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  silhouette: { marginLeft: -spacing.sm },
  actionSpace: { marginRight: sizes.touchTarget - spacing.md },
  action: { position: 'absolute', right: spacing.xxs },
});
