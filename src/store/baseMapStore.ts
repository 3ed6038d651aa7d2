import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BaseMap } from '@/layers/style/baseMapStyle';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface BaseMapState {
  baseMap: BaseMap;
  loadBaseMap(): Promise<void>;
  /** Shows `baseMap` at once, and rejects if the choice could not be saved. */
  selectBaseMap(baseMap: BaseMap): Promise<void>;
}

export type BaseMapStore = StoreApi<BaseMapState>;

export function createBaseMapStore(storage: KeyValueStorage, userId: string): BaseMapStore {
  const key = `v1/${userId}/baseMap`;
  return createStore<BaseMapState>((setState) => ({
    baseMap: 'terrain',
    async loadBaseMap() {
      if ((await storage.getItem(key)) === 'satellite') setState({ baseMap: 'satellite' });
    },
    async selectBaseMap(baseMap) {
      setState({ baseMap });
      await storage.setItem(key, baseMap);
    },
  }));
}
