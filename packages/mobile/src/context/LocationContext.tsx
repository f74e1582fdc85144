import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { LocationFix } from '../domain/locationFix';
import { useIsForeground } from '../hooks/useIsForeground';
import { useVehicles } from '../hooks/useVehicles';
import type { LocationError } from '../services/services';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** Both fields are null until the first fix or error. */
interface LocationState {
  fix: LocationFix | null;
  error: LocationError | null;
}

const LocationContext = createContext<LocationState | null>(null);

/**
 * Watches the location in the foreground only, and not before Vehicle setup is
 * done, so that the permission prompt appears over the map.
 */
export function LocationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { locationSource } = useServices();
  const { activeVehicle } = useVehicles();
  const isWatching = useIsForeground() && activeVehicle !== null;
  const [state, setState] = useState<LocationState>({ fix: null, error: null });

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    return locationSource.watchLocation(
      fix => setState({ fix, error: null }),
      error => setState({ fix: null, error })
    );
  }, [locationSource, isWatching]);

  return <LocationContext value={state}>{children}</LocationContext>;
}

export function useLocation(): LocationState {
  return useRequiredContext(LocationContext, 'LocationProvider');
}
