import type { LatLon } from '@fernmile/geometry';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationAccess } from '../../shared/ports';
import { tryOperation } from '../tryOperation';

const MAX_LAST_KNOWN_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 8000;

export async function getAccess(): Promise<LocationAccess> {
  // iOS reports every permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted) {
    const isApproximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'precise';
  }
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

/** The foreground permission also covers background updates that start in the foreground. */
export async function requestAccess(): Promise<LocationAccess> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    await tryOperation(Location.enableNetworkProviderAsync);
  }
  return getAccess();
}

/** `getCurrentPositionAsync` has no timeout of its own. */
function requestLocation(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, () => resolve(null));
  });
}

export async function getCurrentPosition(): Promise<LatLon | null> {
  const access = await getAccess();
  if (access !== 'precise' && access !== 'approximate') return null;
  const location =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS })) ??
    (await requestLocation());
  return location && { lat: location.coords.latitude, lon: location.coords.longitude };
}
