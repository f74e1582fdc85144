import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
} from 'react-native';

import type { CoverageArea } from '../../domain/apiTypes';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

const SKELETON_CELL_COUNT = 9;
/** Fits a name of 12 letters at the default text size. */
const MIN_CELL_WIDTH = 108;

interface TownGridProps {
  areas: CoverageArea[];
  onAreaPress: (areaName: string) => void;
}

interface TownCellProps {
  area: CoverageArea;
  onPress: () => void;
}

function compareAreas(first: CoverageArea, second: CoverageArea): number {
  return (
    Number(second.hasData) - Number(first.hasData) ||
    first.name.localeCompare(second.name)
  );
}

function useCellWidth(): DimensionValue {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 3 * spacing.lg;
  const columnCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale));
  return `${Math.floor(100 / Math.max(1, columnCount))}%`;
}

export function TownGrid({ areas, onAreaPress }: TownGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {[...areas].sort(compareAreas).map(area => (
        <TownCell
          key={area.name}
          area={area}
          onPress={() => onAreaPress(area.name)}
        />
      ))}
    </View>
  );
}

export function TownGridSkeleton(): ReactElement {
  const { t } = useTranslation('settings');
  const width = useCellWidth();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('coverage.loading')}
      style={styles.grid}
    >
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width }]}>
          <Skeleton width="80%" height={sizes.icon.inline} />
        </View>
      ))}
    </View>
  );
}

function TownCell({ area, onPress }: TownCellProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  const width = useCellWidth();
  const Icon = area.hasData ? MapPin : MapPinOff;
  return (
    <Touchable
      accessibilityHint={t('coverage.showOnMap')}
      style={[styles.cell, { width }]}
      onPress={onPress}
    >
      <Icon
        size={sizes.icon.inline}
        color={area.hasData ? colors.primaryText : colors.textSecondary}
      />
      <View style={styles.text}>
        <AppText
          variant="paragraph"
          color={area.hasData ? 'textPrimary' : 'textSecondary'}
        >
          {area.name}
        </AppText>
        {!area.hasData && (
          <AppText variant="caption" color="textSecondary">
            {t('common:band.unknown')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  cell: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  text: { flex: 1 },
});
