import { StackActions, useNavigation } from '@react-navigation/native';
import { v4 as generateUuid } from 'uuid';

import type { RouteKind } from '../../domain/apiTypes';
import {
  createItinerary,
  type Itinerary,
} from '../../domain/guidance/itinerary';
import { createTrip } from '../../domain/trip';
import type { ActiveTrip } from '../../services/guidance/tripLog';
import { useDrivingProfile } from '../useDrivingProfile';

interface TripRequest extends Pick<
  Itinerary,
  'route' | 'arrivalPoint' | 'destination' | 'fastestTightM'
> {
  routeKind: RouteKind;
}

/** Guidance replaces the calling screen, so that its map is released. */
export function useStartGuidance(): (request: TripRequest) => void {
  const navigation = useNavigation();
  const { vehicle } = useDrivingProfile();
  return ({ routeKind, ...plan }) => {
    const trip = createTrip(
      { id: generateUuid(), destinationId: plan.destination.id, routeKind },
      new Date()
    );
    const itinerary = createItinerary({ ...plan, tripId: trip.id, vehicle });
    const activeTrip: ActiveTrip = { trip, itinerary };
    navigation.dispatch(StackActions.replace('Guidance', activeTrip));
  };
}
