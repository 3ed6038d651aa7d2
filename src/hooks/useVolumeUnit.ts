import { useStore } from 'zustand';

import type { VolumeUnit } from '@/domain/volume';

import { useAccountStore } from './useAccountStore';

/** Returns the unit that lists show. `AccountStore.setVolumeUnit` changes it. */
export function useVolumeUnit(): VolumeUnit {
  return useStore(useAccountStore().state, ({ volumeUnit }) => volumeUnit);
}
