import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useCoverage } from '../../context/CoverageContext';
import { useLocation } from '../../context/LocationContext';
import { useServices } from '../../context/ServicesContext';
import { useRecordStore } from '../../context/StorageContext';
import {
  hasLeftOrigin,
  locateEndpoints,
  type TripEndpoints,
} from '../../domain/tripEndpoints';
import { updateRouteCache } from '../../services/storage/routeCache';
import { planTrip, type PlannedTrip } from '../../services/tripPlanning';
import { useDrivingProfile } from '../useDrivingProfile';
import { useLanguage } from '../useLanguage';
import { useLatestResult } from './useLatestResult';

export type PlanningFailure = 'offline' | 'serverError' | 'noLocation';

export type TripPlanState =
  | { status: 'locating' | 'planning' }
  | { status: 'failed'; failure: PlanningFailure }
  | { status: 'planned'; trip: PlannedTrip };

function useCacheWriter(trip: PlannedTrip | null): void {
  const store = useRecordStore();
  useEffect(() => {
    if (trip && !trip.isFromCache) {
      // A failed write costs only the offline copy of a plan that is on screen.
      updateRouteCache(store, trip.query, trip.plan).catch(() => {});
    }
  }, [store, trip]);
}

/**
 * A plan is never returned once any of its inputs has changed. A new location
 * fix counts as a change only when it is far from the plan's origin.
 */
export function useTripPlan({
  origin,
  destination,
}: TripEndpoints): [state: TripPlanState, replan: () => void] {
  const { t } = useTranslation('comparison');
  const services = useServices();
  const store = useRecordStore();
  const profile = useDrivingProfile();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { modelVersion } = useCoverage();
  const location = useLocation();
  const positions = locateEndpoints({ origin, destination }, location.fix);
  const isLocated = positions !== null;

  const {
    value: trip,
    isCurrent,
    reload,
  } = useLatestResult({
    request: useMemo(
      () => [origin, destination, isLocated, profile, modelVersion, isOnline],
      [origin, destination, isLocated, profile, modelVersion, isOnline]
    ),
    load: async () =>
      positions &&
      planTrip(
        { services, store, isOnline, joinInstruction: t('joinInstruction') },
        { ...positions, ...profile, language }
      ),
    isEnabled: useIsFocused() && isLocated,
  });
  useCacheWriter(trip);
  if (trip && positions && hasLeftOrigin(trip.query.origin, positions.origin)) {
    reload();
  }

  function getState(): TripPlanState {
    if (!isLocated) {
      return location.error
        ? { status: 'failed', failure: 'noLocation' }
        : { status: 'locating' };
    }
    if (!isCurrent) {
      return { status: 'planning' };
    }
    return trip
      ? { status: 'planned', trip }
      : { status: 'failed', failure: isOnline ? 'serverError' : 'offline' };
  }
  return [getState(), reload];
}
