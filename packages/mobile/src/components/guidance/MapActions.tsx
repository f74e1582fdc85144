import Ban from 'lucide-react-native/icons/ban';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getDriveStatus,
  isFarFromRoute,
} from '../../domain/guidance/driveStatus';
import { useServices } from '../../context/ServicesContext';
import type { GuidanceCamera } from '../../hooks/guidance/useGuidanceCamera';
import type {
  DriveSnapshot,
  GuidanceController,
} from '../../services/guidance/guidanceController';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { Button, type ButtonProps } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';

const BUTTON_SIZE = 48;
/** Leaves the map's attribution visible below the buttons. */
const ATTRIBUTION_HEIGHT = 28;

interface DriveActionProps {
  drive: DriveSnapshot;
  controller: GuidanceController;
  onAvoid: () => void;
}

interface MapActionsProps extends DriveActionProps {
  guidanceCamera: GuidanceCamera;
}

export function MapActions({
  guidanceCamera,
  ...actionProps
}: MapActionsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <DriveAction {...actionProps} />
      {!guidanceCamera.isFollowing && (
        <RoundButton
          icon={Navigation2}
          label={t('recenter')}
          variant="floating"
          color="primaryText"
          style={styles.recenter}
          onPress={guidanceCamera.recenter}
        />
      )}
    </View>
  );
}

/** The one action that suits the state of the drive. */
function DriveAction({
  drive,
  controller,
  onAvoid,
}: DriveActionProps): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { locationSource } = useServices();
  const status = getDriveStatus(drive);
  if (drive.locationError === 'denied') {
    return (
      <PillButton
        icon={LocateFixed}
        label={t('status.allowLocation')}
        onPress={() => void locationSource.requestPermission()}
      />
    );
  }
  if (status === 'joining' && isFarFromRoute(drive.guidance)) {
    return (
      <PillButton
        icon={Route}
        label={t('status.routeFromHere')}
        onPress={() => controller.rerouteFromHere()}
      />
    );
  }
  if (status === 'rerouteFailed' && drive.reroute?.avoidedRoad) {
    return (
      <PillButton
        icon={Route}
        label={t('status.keepRoute')}
        onPress={() => controller.keepRoute()}
      />
    );
  }
  return status === 'following' ? (
    <PillButton
      icon={Ban}
      label={t('avoid.action')}
      variant="secondary"
      onPress={onAvoid}
    />
  ) : null;
}

function PillButton(props: ButtonProps): ReactElement {
  const styles = useStyles();
  const isSecondary = props.variant === 'secondary';
  return (
    <Button
      size="small"
      style={[styles.pill, isSecondary && styles.surface]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  pill: {
    flexShrink: 1,
    minHeight: BUTTON_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    ...shadows.floating,
  },
  surface: { backgroundColor: colors.surface },
  recenter: { width: BUTTON_SIZE, height: BUTTON_SIZE, marginLeft: 'auto' },
}));
