import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/services/connectivity';
import type { Unsubscribe } from '@/services/subscription';

export interface FakeConnectivity extends Connectivity {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
}

export function createFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const state = createStore(() => ({ isOnline: isInitiallyOnline, isForeground: true }));

  function subscribeTo(
    key: 'isOnline' | 'isForeground',
    listener: (value: boolean) => void,
  ): Unsubscribe {
    listener(state.getState()[key]);
    return state.subscribe((current, previous) => {
      if (current[key] !== previous[key]) listener(current[key]);
    });
  }

  return {
    isOnline: () => state.getState().isOnline,
    setOnline: (isOnline) => state.setState({ isOnline }),
    setForeground: (isForeground) => state.setState({ isForeground }),
    subscribeToNetwork: (listener) => subscribeTo('isOnline', listener),
    subscribeToForeground: (listener) => subscribeTo('isForeground', listener),
  };
}
