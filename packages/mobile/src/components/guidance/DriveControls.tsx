import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Drive } from '../../domain/guidance/drive';
import { getDriveStatus } from '../../domain/guidance/driveStatus';
import { getRemainingS } from '../../domain/guidance/maneuvers';
import { roundDistanceM } from '../../domain/guidance/roundDistance';
import { getAlongM } from '../../domain/guidance/tracking';
import { useVoice } from '../../hooks/guidance/useVoice';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';
import { FigureRow } from './FigureRow';

const CLOCK_INTERVAL_MS = 5_000;

interface DriveControlsProps {
  drive: Drive;
  onReport: () => void;
  onEnd: () => void;
}

export function DriveControls({
  drive,
  onReport,
  onEnd,
}: DriveControlsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { isMuted, toggleMute } = useVoice();
  return (
    <>
      <RemainingFigures drive={drive} />
      <View style={styles.buttons}>
        <RoundButton
          icon={isMuted ? VolumeOff : Volume2}
          iconSize={sizes.icon.large}
          color={isMuted ? 'scoreTightText' : 'textPrimary'}
          label={t(isMuted ? 'unmute' : 'mute')}
          style={styles.mute}
          onPress={toggleMute}
        />
        <Button
          label={t('reportRoad')}
          icon={MessageSquareWarning}
          variant="secondary"
          size="large"
          disabled={drive.trip.state === 'planned'}
          style={styles.report}
          onPress={onReport}
        />
        <Button
          label={t('end')}
          variant="destructive"
          size="large"
          style={styles.end}
          onPress={onEnd}
        />
      </View>
    </>
  );
}

function RemainingFigures({ drive }: { drive: Drive }): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatClockTime, formatDistance, formatDuration } = useFormatters();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const { route, tracking } = drive.guidance;
  const alongM = getAlongM(tracking);
  const remainingS = getRemainingS(route, alongM);
  const remainingM = roundDistanceM(route.line.lengthM - alongM);
  return (
    <FigureRow
      isLoading={getDriveStatus(drive) === 'rerouting'}
      figures={[
        {
          value: formatClockTime(nowMs + remainingS * 1000),
          label: t('figure.arrival'),
        },
        { value: formatDuration(remainingS), label: t('figure.timeLeft') },
        { value: formatDistance(remainingM), label: t('figure.distanceLeft') },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mute: { width: 60, height: 'auto', borderRadius: radii.button },
  report: { flex: 1 },
  end: { minWidth: '25%' },
});
