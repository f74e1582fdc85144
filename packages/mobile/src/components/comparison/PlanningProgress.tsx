import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { sizes } from '../../theme/metrics';
import { MapPill } from '../map/MapPill';
import { AppText } from '../ui/AppText';
import { Spinner } from '../ui/Spinner';

export function PlanningProgress({
  status,
}: {
  status: 'locating' | 'planning';
}): ReactElement {
  const { t } = useTranslation('comparison');
  const text = t(status, { vehicle: useVehicleNoun() });
  return (
    <MapPill
      accessible
      role="progressbar"
      aria-label={text}
      aria-live="polite"
      style={styles.pill}
    >
      <Spinner size={sizes.icon.small} />
      <AppText variant="footnote" weight="semibold" style={styles.text}>
        {text}
      </AppText>
    </MapPill>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
  text: { flexShrink: 1 },
});
