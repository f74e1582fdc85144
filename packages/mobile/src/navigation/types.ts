import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Position } from '../domain/apiTypes';
import type { EndpointName, TripEndpoints } from '../domain/tripEndpoints';
import type { ActiveTrip } from '../services/guidance/tripLog';

export type RootStackParamList = {
  VehicleSetup: undefined;
  VehicleForm: { vehicleId: string } | undefined;
  Vehicles: undefined;
  Preferences: undefined;
  Settings: undefined;
  Guidance: ActiveTrip;
  Map: { areaName?: string } | undefined;
  Search: {
    endpointName: EndpointName;
    endpoints?: Partial<TripEndpoints>;
    /** Ranks the results when there is no location to rank them by. */
    mapCenter?: Position | null;
  };
  Comparison: TripEndpoints;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // React Navigation reads this interface to type useNavigation().
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
