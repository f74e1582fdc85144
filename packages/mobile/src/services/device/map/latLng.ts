import type { LatLng } from 'react-native-maps';

import type { LngLat } from '../../../domain/apiTypes';

export function toLatLng([longitude, latitude]: LngLat): LatLng {
  return { latitude, longitude };
}
