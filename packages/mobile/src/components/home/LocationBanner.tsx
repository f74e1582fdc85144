import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { LocationError } from '../../services/services';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { LARGE_FONT_SCALE, radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';

export function LocationBanner({
  error,
}: {
  error: LocationError;
}): ReactElement {
  const { t } = useTranslation('planning');
  const { locationSource } = useServices();
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <IconDisc icon={LocateOff} tone="fair" />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
          {t(`location.${error}`)}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {t('location.text')}
        </AppText>
      </View>
      {error === 'denied' && (
        <Button
          label={t('location.allow')}
          variant="secondaryAccent"
          size="small"
          onPress={() => void locationSource.requestPermission()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tripHeader,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  text: { flex: 1 },
}));
