import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import type { Connectivity } from '../connectivity';

/** Returns a function that calls `listener` only with values that differ from the previous one. */
function skipRepeatedValues(listener: (value: boolean) => void): (value: boolean) => void {
  let previousValue: boolean | undefined;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}

/** iOS is `inactive` behind a permission prompt or Control Centre, with the app still visible. */
function isForeground(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createDeviceConnectivity(): Connectivity {
  // The default reachability check polls a Google address. Sync's own requests are the real test.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToNetwork(listener) {
      const reportOnline = skipRepeatedValues(listener);
      // An unknown state (`null`) counts as online, so that sync at least tries.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        reportOnline(isConnected !== false),
      );
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },

    subscribeToForeground(listener) {
      const reportForeground = skipRepeatedValues(listener);
      reportForeground(isForeground(AppState.currentState));
      const subscription = AppState.addEventListener('change', (status) =>
        reportForeground(isForeground(status)),
      );
      return () => subscription.remove();
    },
  };
}
