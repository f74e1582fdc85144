import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Drive } from '../../domain/guidance/drive';
import { getWalk } from '../../domain/guidance/itinerary';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme/metrics';
import { ParkingIcon } from '../map/ParkingIcon';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';
import { Notice } from '../ui/Notice';
import { TripSummaryCard } from './TripSummaryCard';

const ICON_DISC_SIZE = 52;

interface ArrivalSummaryProps {
  drive: Drive;
  onDone: () => void;
  onReport: () => void;
}

export function ArrivalSummary({
  drive,
  onDone,
  onReport,
}: ArrivalSummaryProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatWalkDistance, formatDuration } = useFormatters();
  // In a short window, the trip's figures would cover the map of the walk.
  const isShortWindow = useIsShortWindow();
  const { label, town } = drive.itinerary.destination;
  const walk = getWalk(drive.itinerary);
  return (
    <>
      <View style={styles.header}>
        <IconDisc
          icon={walk ? ParkingIcon : Check}
          tone={walk ? 'primary' : 'good'}
          size={ICON_DISC_SIZE}
        />
        <View style={styles.title}>
          <AppText role="heading" variant="metric">
            {t(walk ? 'arrival.walkTitle' : 'arrival.title')}
          </AppText>
          <AppText variant="paragraph" color="textSecondary">
            {[walk?.name ?? label, town].filter(Boolean).join(', ')}
          </AppText>
        </View>
      </View>
      {walk && (
        <Notice
          tone="primary"
          icon={Footprints}
          title={t('arrival.walk', {
            distance: formatWalkDistance(walk.walkDistanceM),
            duration: formatDuration(walk.walkDurationS),
          })}
          text={t('arrival.walkText', { destination: label })}
        />
      )}
      {(!walk || !isShortWindow) && <TripSummaryCard drive={drive} />}
      <View style={styles.buttons}>
        <Button label={t('arrival.done')} onPress={onDone} />
        <Button
          label={t('reportRoad')}
          icon={MessageSquareWarning}
          variant="secondary"
          onPress={onReport}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  buttons: { gap: spacing.sm },
});
