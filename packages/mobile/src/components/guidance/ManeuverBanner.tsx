import type { TFunction } from 'i18next';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Step } from '../../domain/apiTypes';
import { getWalk, type Itinerary } from '../../domain/guidance/itinerary';
import { roundDistanceM } from '../../domain/guidance/roundDistance';
import { getAlongM } from '../../domain/guidance/tracking';
import { useFormatters } from '../../hooks/useFormatters';
import { lowerFirst } from '../../i18n/lowerFirst';
import type { DriveSnapshot } from '../../services/guidance/guidanceController';
import { Banner, type BannerFooter } from './Banner';
import { ManeuverIcon } from './ManeuverIcon';

/** A maneuver further than this after the next one gets no "then" hint. */
const MAX_HINT_DISTANCE_M = 500;

type Translate = TFunction<'guidance'>;

export function ManeuverBanner({
  drive,
}: {
  drive: DriveSnapshot;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatDistance } = useFormatters();
  const { route, maneuverIndex, tracking } = drive.guidance;
  const maneuver = route.maneuvers[maneuverIndex];
  const distanceM = roundDistanceM(maneuver.alongM - getAlongM(tracking));
  return (
    <Banner
      variant="maneuver"
      renderIcon={props => (
        <ManeuverIcon type={maneuver.maneuverType} {...props} />
      )}
      title={distanceM > 0 ? formatDistance(distanceM) : t('now')}
      text={formatManeuver(maneuver, drive.itinerary, t)}
      footer={getFooter(drive, t)}
    />
  );
}

function getFooter(drive: DriveSnapshot, t: Translate): BannerFooter | null {
  if (drive.locationError) {
    return {
      renderIcon: props => <LocateOff {...props} />,
      text: t('status.signalLost'),
    };
  }
  const { route, maneuverIndex } = drive.guidance;
  const next = route.maneuvers.at(maneuverIndex + 1);
  if (!next || route.maneuvers[maneuverIndex].distanceM > MAX_HINT_DISTANCE_M) {
    return null;
  }
  return {
    prefix: t('then'),
    renderIcon: props => <ManeuverIcon type={next.maneuverType} {...props} />,
    text: lowerFirst(formatManeuver(next, drive.itinerary, t)),
  };
}

/** Shorter than the spoken instruction, to be read at a glance. */
function formatManeuver(
  step: Step,
  itinerary: Itinerary,
  t: Translate
): string {
  const { maneuverType, streetName, exitNumber } = step;
  if (maneuverType === 'arrive') {
    return formatArrival(itinerary, t);
  }
  if (
    streetName === null ||
    (maneuverType === 'roundabout' && exitNumber === null)
  ) {
    return step.instruction;
  }
  const maneuver = t(`maneuver.${maneuverType}`, {
    exitNumber: exitNumber ?? 0,
  });
  // A no-break space keeps "Via" on the same line as the name.
  return t('onStreet', {
    maneuver,
    streetName: streetName.replace(' ', '\u00a0'),
  });
}

function formatArrival(itinerary: Itinerary, t: Translate): string {
  const walk = getWalk(itinerary);
  if (!walk) {
    return t('maneuver.arrive', { destination: itinerary.destination.label });
  }
  return walk.name === null ? t('park') : t('parkAt', { name: walk.name });
}
