import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDriveStatus } from '../../domain/guidance/driveStatus';
import { getJoinHint, type JoinHint } from '../../domain/guidance/joinHint';
import type { RerouteFailure } from '../../domain/guidance/reroute';
import { roundDistanceM } from '../../domain/guidance/roundDistance';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { useFormatters } from '../../hooks/useFormatters';
import type { DriveSnapshot } from '../../services/guidance/guidanceController';
import type { IconProps } from '../ui/icon';
import { Spinner } from '../ui/Spinner';
import { Banner } from './Banner';
import { ManeuverBanner } from './ManeuverBanner';
import { ManeuverIcon } from './ManeuverIcon';

/** The next maneuver, or the reason why there is none to show. */
export function DriveBanner({ drive }: { drive: DriveSnapshot }): ReactElement {
  const { route, fix, course, tracking } = drive.guidance;
  if (drive.locationError === 'denied') {
    return <LocationDeniedBanner />;
  }
  if (!fix) {
    return <SearchingBanner />;
  }
  const status = getDriveStatus(drive);
  if (status === 'following') {
    return <ManeuverBanner drive={drive} />;
  }
  if (status === 'rerouting') {
    return (
      <ReroutingBanner streetName={drive.reroute?.avoidedRoad?.streetName} />
    );
  }
  const hint = getJoinHint({
    route,
    fix,
    courseDeg: course?.headingDeg ?? null,
  });
  return drive.reroute?.failure ? (
    <RerouteFailedBanner
      failure={drive.reroute.failure}
      hint={tracking.status === 'onRoute' ? null : hint}
    />
  ) : (
    <JoinBanner hint={hint} />
  );
}

function LocationDeniedBanner(): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <Banner
      renderIcon={props => <LocateOff {...props} />}
      title={t('status.denied')}
      text={t('status.deniedText')}
    />
  );
}

function SearchingBanner(): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <Banner
      renderIcon={renderSpinner}
      title={t('status.searching')}
      text={t('status.searchingText')}
    />
  );
}

function ReroutingBanner({
  streetName,
}: {
  streetName?: string | null;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const vehicle = useVehicleNoun();
  return (
    <Banner
      renderIcon={renderSpinner}
      title={t('status.rerouting')}
      text={
        streetName
          ? t('status.avoidingText', { streetName })
          : t('status.reroutingText', { vehicle })
      }
      footer={{
        renderIcon: props => <ArrowUp {...props} />,
        text: t('status.continueWithCare'),
      }}
    />
  );
}

interface RerouteFailedBannerProps {
  failure: RerouteFailure;
  /** How to get back to the old route, if the vehicle has left it. */
  hint: JoinHint | null;
}

function RerouteFailedBanner({
  failure,
  hint,
}: RerouteFailedBannerProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatDistance } = useFormatters();
  const hintText =
    hint?.kind === 'joinRoute'
      ? t('status.returnToRoute', {
          distance: formatDistance(roundDistanceM(hint.distanceM)),
        })
      : t('status.turnAround');
  return (
    <Banner
      renderIcon={props => <RouteOff {...props} />}
      title={t('status.rerouteFailed')}
      text={t(`status.${failure}`)}
      footer={
        hint && { renderIcon: props => <Route {...props} />, text: hintText }
      }
    />
  );
}

function JoinBanner({ hint }: { hint: JoinHint }): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatDistance } = useFormatters();
  return hint.kind === 'turnAround' ? (
    <Banner
      renderIcon={props => <ManeuverIcon type="u_turn" {...props} />}
      title={t('status.turnAround')}
      text={t('status.turnAroundText')}
    />
  ) : (
    <Banner
      variant="maneuver"
      renderIcon={props => <Route {...props} />}
      title={formatDistance(roundDistanceM(hint.distanceM))}
      text={t('status.joinRoute')}
    />
  );
}

function renderSpinner({ size }: IconProps): ReactElement {
  return <Spinner size={size} color="onBanner" />;
}
