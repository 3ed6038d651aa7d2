import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationAccess, LocationService } from '../location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default of 25 m would withhold better fixes from a user who stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android would otherwise reject the watch if the user declines network location. GPS suffices.
  mayShowUserSettingsDialog: false,
};

function toAccess({ status, canAskAgain }: Location.LocationPermissionResponse): LocationAccess {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Shows Android's "Turn on location" dialog if necessary. iOS has no equivalent. */
async function requestLocationServices(): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return true;
  if (Platform.OS !== 'android') return false;
  return Location.enableNetworkProviderAsync().then(
    () => true,
    () => false,
  );
}

export const deviceLocation: LocationService = {
  async getAccess() {
    // Checked first, because iOS reports the permission as denied while location is off.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    return toAccess(await Location.getForegroundPermissionsAsync());
  },

  async requestAccess() {
    if (!(await requestLocationServices())) return 'servicesOff';
    return toAccess(await Location.requestForegroundPermissionsAsync());
  },

  // Both platforms pause the updates in the background and resume them in the foreground.
  watchPosition(onPosition, onError) {
    let isSubscribed = true;

    function reportLocation({ coords }: Location.LocationObject): void {
      // iOS marks an invalid fix with a negative accuracy.
      if (!isSubscribed || (coords.accuracy ?? 0) < 0) return;
      onPosition({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy });
    }

    function reportError(reason: Error | string): void {
      if (isSubscribed) onError(typeof reason === 'string' ? new Error(reason) : reason);
    }

    const pendingSubscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      reportLocation,
      reportError,
    ).catch(reportError);

    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
