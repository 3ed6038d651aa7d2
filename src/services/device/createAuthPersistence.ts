import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The React Native build of `firebase/auth` exports this function, but the package's types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

/** Without this persistence, Firebase Auth signs the user out at every launch. */
export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
