import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDriveStatus } from '../../domain/guidance/driveStatus';
import { findActiveHazard } from '../../domain/guidance/hazardPrompts';
import { getAlongM } from '../../domain/guidance/tracking';
import type { DriveSnapshot } from '../../services/guidance/guidanceController';
import { spacing } from '../../theme/metrics';
import { SampleDataBadge } from '../SampleDataBadge';
import { DriveBanner } from './DriveBanner';
import { HazardWarning } from './HazardWarning';

export function DriveHeader({ drive }: { drive: DriveSnapshot }): ReactElement {
  const { route, announcedHazardCount, tracking } = drive.guidance;
  const status = getDriveStatus(drive);
  const alongM = getAlongM(tracking);
  const hazard =
    status === 'following' &&
    findActiveHazard(route.hazardSections, announcedHazardCount, alongM);
  return (
    <View style={styles.header}>
      {status !== 'arrived' && <DriveBanner drive={drive} />}
      {hazard && (
        <HazardWarning key={hazard.fromM} section={hazard} alongM={alongM} />
      )}
      <SampleDataBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    pointerEvents: 'box-none',
  },
});
