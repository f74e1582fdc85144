import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeparturePoint } from '../../domain/apiTypes';
import type { ScoredRoute } from '../../domain/routes/scoredRoute';
import { getWalk } from '../../domain/guidance/itinerary';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { useFormatters } from '../../hooks/useFormatters';
import type { PlannedTrip } from '../../services/tripPlanning';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { WalkNotice } from './WalkNotice';

interface PlanNoticesProps {
  trip: PlannedTrip;
  /** The selected route. */
  route: ScoredRoute;
  onReplan: () => void;
  onShowWalk: () => void;
}

export function PlanNotices(props: PlanNoticesProps): ReactElement {
  const { t } = useTranslation('comparison');
  const { trip, route, onShowWalk } = props;
  const { departurePoint } = trip.plan;
  const walk = getWalk(trip.plan);
  return (
    <>
      {route.candidate.warnings.map(warning => (
        <Notice
          key={warning}
          tone="tight"
          icon={TriangleAlert}
          text={t(`notice.${warning}`)}
        />
      ))}
      <GuessNotice {...props} />
      {departurePoint && <DepartureNotice {...departurePoint} />}
      {walk && <WalkNotice walk={walk} onPress={onShowWalk} />}
    </>
  );
}

function GuessNotice({
  trip,
  route: { candidate, score },
  onReplan,
}: PlanNoticesProps): ReactNode {
  const { t } = useTranslation('comparison');
  if (trip.isFromCache) {
    return <Notice tone="fair" icon={WifiOff} text={t('notice.cached')} />;
  }
  if (!trip.plan.isScorerAvailable) {
    return (
      <Touchable onPress={onReplan}>
        <Notice
          accessible={false}
          tone="fair"
          icon={CircleQuestionMark}
          text={t('notice.unscored')}
        />
      </Touchable>
    );
  }
  const isMostlyUnknown = score.unknownLengthM > candidate.distanceM / 2;
  const text = t(
    isMostlyUnknown ? 'notice.mostlyUnknown' : 'notice.partlyUnknown'
  );
  return (
    score.confidence === 'low' && (
      <Notice tone="fair" icon={CircleQuestionMark} text={text} />
    )
  );
}

function DepartureNotice({
  reason,
  distanceM,
  streetName,
}: DeparturePoint): ReactElement {
  const { t } = useTranslation('comparison');
  const distance = useFormatters().formatDistance(distanceM);
  const cause = t(`notice.${reason}`, { distance, vehicle: useVehicleNoun() });
  const text =
    streetName === null
      ? cause
      : `${cause} ${t('notice.joinStreet', { street: streetName })}`;
  return <Notice tone="primary" icon={MapPin} text={text} />;
}
