import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { FittedSheet } from '../map/FittedSheet';
import { RoundButton } from '../ui/RoundButton';
import { VehicleChip } from '../vehicles/VehicleChip';
import { useRouteCardHeight } from './CardRow';

interface ComparisonSheetProps extends PropsWithChildren {
  maxHeight: number;
  onHeightChange: (height: number) => void;
}

export function ComparisonSheet({
  children,
  ...sheetProps
}: ComparisonSheetProps): ReactElement {
  const { t } = useTranslation('comparison');
  const navigation = useNavigation();
  const cardHeight = useRouteCardHeight();
  return (
    <FittedSheet
      collapsedContentHeight={sizes.touchTarget}
      initialContentHeight={sizes.touchTarget + spacing.sm + cardHeight}
      contentStyle={styles.content}
      {...sheetProps}
    >
      <View style={styles.toolbar}>
        <VehicleChip
          variant="filled"
          onPress={() => navigation.navigate('Vehicles')}
        />
        <RoundButton
          icon={SlidersHorizontal}
          label={t('preferences')}
          onPress={() => navigation.navigate('Preferences')}
        />
      </View>
      {children}
    </FittedSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
