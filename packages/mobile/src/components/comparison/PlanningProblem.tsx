import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Restriction, RoutePlan } from '../../domain/apiTypes';
import type { EndpointName } from '../../domain/tripEndpoints';
import { useRestrictionText } from '../../hooks/planning/useRestrictionText';
import type { PlanningFailure } from '../../hooks/planning/useTripPlan';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import type { IconComponent } from '../ui/icon';
import { useRouteCardHeight } from './CardRow';

type Problem = PlanningFailure | NonNullable<RoutePlan['noRouteReason']>;

/** `endpointName` is the end of the trip to change. Without one, try again. */
const PROBLEMS: Record<
  Problem,
  { icon: IconComponent; endpointName?: EndpointName }
> = {
  offline: { icon: WifiOff },
  serverError: { icon: CloudOff },
  noLocation: { icon: LocateOff, endpointName: 'origin' },
  origin_outside_region: { icon: MapPinOff, endpointName: 'origin' },
  destination_outside_region: { icon: MapPinOff, endpointName: 'destination' },
  blocked: { icon: Ban, endpointName: 'destination' },
  not_connected: { icon: RouteOff, endpointName: 'destination' },
};

interface PlanningProblemProps {
  problem: Problem;
  restriction?: Restriction | null;
  onEdit: (name: EndpointName) => void;
  onReplan: () => void;
}

export function PlanningProblem({
  problem,
  restriction,
  onEdit,
  onReplan,
}: PlanningProblemProps): ReactElement {
  const { t } = useTranslation(['comparison', 'common']);
  const getRestrictionText = useRestrictionText();
  const { icon, endpointName } = PROBLEMS[problem];
  const vehicle = useVehicleNoun();
  const minHeight = useRouteCardHeight();

  function describeProblem(): string {
    if (!restriction) {
      return t(`problem.${problem}.text`, { vehicle });
    }
    const { nameInSentence, description, vehicleSize } =
      getRestrictionText(restriction);
    return `${t('problem.blockedAt', { name: nameInSentence })}\n${joinDetails([description, vehicleSize])}`;
  }

  return (
    <EmptyState
      icon={icon}
      title={t(`problem.${problem}.title`)}
      text={describeProblem()}
      action={
        endpointName
          ? {
              label: t(`problem.change.${endpointName}`),
              onPress: () => onEdit(endpointName),
            }
          : { label: t('common:tryAgain'), icon: RefreshCw, onPress: onReplan }
      }
      style={[styles.problem, { minHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: spacing.xxs },
});
