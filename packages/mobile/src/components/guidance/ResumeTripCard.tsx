import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CURRENT_LOCATION } from '../../domain/tripEndpoints';
import { isNoLargerThan } from '../../domain/routes/vehicleFit';
import { useInterruptedTrip } from '../../hooks/guidance/useInterruptedTrip';
import { useTripLog } from '../../hooks/guidance/useTripLog';
import { useActiveVehicle } from '../../hooks/useActiveVehicle';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';

/** Offers the trip that was under guidance when the app last stopped. */
export function ResumeTripCard(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const tripLog = useTripLog();
  const vehicle = useActiveVehicle();
  const activeTrip = useInterruptedTrip();
  const styles = useStyles();
  if (!activeTrip) {
    return null;
  }
  const { trip, itinerary } = activeTrip;
  const { destination } = itinerary;
  const canResume = isNoLargerThan(vehicle, itinerary.vehicle);

  function discardTrip(): void {
    tripLog.closeTrip(trip, 'abandoned');
  }

  function continueTrip(): void {
    if (canResume) {
      navigation.navigate('Guidance', { trip, itinerary });
    } else {
      discardTrip();
      navigation.navigate('Comparison', {
        origin: CURRENT_LOCATION,
        destination,
      });
    }
  }

  return (
    <View style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {destination.label}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {t(canResume ? 'resume.title' : 'resume.largerVehicle')}
        </AppText>
      </View>
      <Button
        label={t(canResume ? 'resume.resume' : 'resume.planAgain')}
        size="small"
        onPress={continueTrip}
      />
      <RoundButton
        icon={X}
        iconSize={sizes.icon.medium}
        label={t('resume.discard')}
        variant="plain"
        color="textSecondary"
        onPress={discardTrip}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1, marginRight: spacing.sm },
}));
