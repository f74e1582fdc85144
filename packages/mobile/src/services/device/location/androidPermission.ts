import { PermissionsAndroid, type PermissionStatus } from 'react-native';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

/** An approximate grant is accurate to kilometres, so it counts as a denial. */
export function hasPreciseLocation(): Promise<boolean> {
  return PermissionsAndroid.check(FINE_LOCATION);
}

export async function requestPreciseLocation(): Promise<PermissionStatus> {
  // Android 12 ignores a request for the fine permission alone.
  const statuses = await PermissionsAndroid.requestMultiple([
    FINE_LOCATION,
    COARSE_LOCATION,
  ]);
  return statuses[FINE_LOCATION];
}
