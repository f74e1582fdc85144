import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ArrivalPoint } from '../../domain/apiTypes';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ParkingIcon } from '../map/ParkingIcon';
import { AppText } from '../ui/AppText';
import { IconDisc } from '../ui/IconDisc';
import { RichText } from '../ui/RichText';
import { Touchable } from '../ui/Touchable';

const COMPACT_DISC_SIZE = 28;

interface WalkNoticeProps {
  walk: ArrivalPoint;
  onPress: () => void;
}

export function WalkNotice({
  walk: { kind, name, walkDistanceM },
  onPress,
}: WalkNoticeProps): ReactElement {
  const { t } = useTranslation('comparison');
  const { colors } = useTheme();
  const styles = useStyles();
  const vehicle = useVehicleNoun();
  const distance = useFormatters().formatWalkDistance(walkDistanceM);
  const stop = kind === 'car_park' ? 'carPark' : 'road';
  const sheet = useBottomSheet();
  const isShortWindow = useIsShortWindow();

  function showWalk(): void {
    onPress();
    // The open sheet would leave too little map to see the walk.
    if (isShortWindow) {
      sheet.collapse();
    }
  }

  return (
    <Touchable
      accessibilityHint={t('walk.hint')}
      style={[styles.notice, isShortWindow && styles.compactNotice]}
      onPress={showWalk}
    >
      <IconDisc
        icon={ParkingIcon}
        size={isShortWindow ? COMPACT_DISC_SIZE : undefined}
        color={colors.onPrimary}
        backgroundColor={colors.primary}
      />
      <View style={styles.text}>
        <AppText
          variant={isShortWindow ? 'footnote' : 'label'}
          weight="semibold"
        >
          {t('walk.title', { vehicle })}
        </AppText>
        <RichText variant="footnote">
          {name === null
            ? t(`walk.unnamed.${stop}`, { distance })
            : t(`walk.${stop}`, { name, distance })}
        </RichText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.notice,
    backgroundColor: colors.primaryTint,
  },
  compactNotice: { gap: spacing.sm, padding: spacing.sm },
  text: { flex: 1 },
}));
