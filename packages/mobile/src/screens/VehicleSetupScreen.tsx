import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '../components/ui/AppIcon';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Hint } from '../components/ui/Hint';
import { SectionLabel } from '../components/ui/SectionLabel';
import { ManufacturerCard } from '../components/vehicles/ManufacturerCard';
import { PresetGrid } from '../components/vehicles/PresetGrid';
import { MANUFACTURER_PRESET } from '../domain/vehicles/presets';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useVehicles } from '../hooks/useVehicles';
import type { ScreenProps } from '../navigation/types';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';

export function VehicleSetupScreen({
  navigation,
}: ScreenProps<'VehicleSetup'>): ReactElement {
  const { t } = useTranslation('vehicles');
  const { addPreset } = useVehicles();
  const [selectedPreset, setSelectedPreset] = useState(MANUFACTURER_PRESET);
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Brand />
        <AppText role="heading" variant="title" style={styles.question}>
          {t('setup.question')}
        </AppText>
        <View role="radiogroup" aria-label={t('setup.question')}>
          <ManufacturerCard
            isSelected={selectedPreset === MANUFACTURER_PRESET}
            onSelect={() => setSelectedPreset(MANUFACTURER_PRESET)}
          />
          <View style={styles.gridHeader}>
            <SectionLabel>{t('setup.presets')}</SectionLabel>
            <AppText variant="footnote" color="textSecondary">
              {t('dimension.widthMirrorsM.label')}
            </AppText>
          </View>
          <PresetGrid
            selectedPreset={selectedPreset}
            onSelect={setSelectedPreset}
            onCustomPress={() => navigation.navigate('VehicleForm')}
          />
        </View>
        <Hint icon={Lock} text={t('setup.reassurance')} style={styles.hint} />
      </ScrollView>
      <Button
        label={t('setup.continue')}
        style={styles.button}
        onPress={() => addPreset(selectedPreset)}
      />
    </View>
  );
}

function Brand(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.brand}>
      <AppIcon size={62} />
      <View style={styles.brandText}>
        <AppText variant="display">{t('appName')}</AppText>
        <AppText variant="headline" weight="regular" color="textSecondary">
          {t('tagline')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.xxs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  brandText: { flex: 1 },
  question: { marginTop: spacing.xxl, marginBottom: spacing.md },
  gridHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
  },
  hint: { justifyContent: 'center', marginTop: 'auto', paddingTop: spacing.lg },
  button: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
}));
