import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Position } from '@/domain/records';
import type { LocationAccess } from '@/services/location';

import { useServices } from './useServices';

interface UserPositionOptions {
  /** `false` leaves the GPS receiver off. */
  isEnabled?: boolean;
  onFix?: (position: Position) => void;
}

export interface UserPosition {
  /** `null` until it has been read. */
  access: LocationAccess | null;
  /** The latest fix, or `null` if there is none since the updates last started. */
  position: Position | null;
  /** Whether the receiver has reported an error since its last fix. */
  hasFailed: boolean;
  /** Shows the system prompt, or opens the settings if the system shows no more prompts. */
  requestAccess(): Promise<LocationAccess>;
}

function useIsActive(): boolean {
  const { connectivity } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => connectivity.subscribeToForeground(setIsForeground), [connectivity]);
  return useIsFocused() && isForeground;
}

/** Follows the user while the screen is focused and the app is in the foreground. */
export function useUserPosition(options: UserPositionOptions = {}): UserPosition {
  const { location, linking } = useServices();
  const isActive = useIsActive();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [position, setPosition] = useState<Position | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isWatching = isActive && access === 'granted' && (options.isEnabled ?? true);

  const handleFix = useEffectEvent((fix: Position) => {
    setPosition(fix);
    setHasFailed(false);
    options.onFix?.(fix);
  });

  // The user may have changed the permission in the settings meanwhile.
  useEffect(() => {
    if (isActive) location.getAccess().then(setAccess, () => setHasFailed(true));
  }, [location, isActive]);

  useEffect(() => {
    if (!isWatching) return undefined;
    const stopWatching = location.watchPosition(handleFix, () => setHasFailed(true));
    return () => {
      stopWatching();
      setPosition(null);
      setHasFailed(false);
    };
  }, [location, isWatching]);

  const requestAccess = useCallback(async () => {
    if (access === 'blocked') {
      await linking.openAppSettings();
      return access;
    }
    const nextAccess = await location.requestAccess();
    setAccess(nextAccess);
    return nextAccess;
  }, [location, linking, access]);

  return { access, position, hasFailed, requestAccess };
}
