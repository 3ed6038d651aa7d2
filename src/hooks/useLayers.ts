import { useStore } from 'zustand';

import type { BaseMapState, BaseMapStore } from '@/store/baseMapStore';
import type { LayerState, LayerStore } from '@/store/layerStoreTypes';

import { createRequiredContext } from './createRequiredContext';

interface MapStores {
  layerStore: LayerStore;
  baseMapStore: BaseMapStore;
}

const [MapStoresContext, useMapStores] = createRequiredContext<MapStores>('MapStoresContext');
export { MapStoresContext };

/** Returns one value or action of the layer store. */
export function useLayers<Key extends keyof LayerState>(key: Key): LayerState[Key] {
  return useLayerSelector((state) => state[key]);
}

export function useLayerSelector<Value>(selector: (state: LayerState) => Value): Value {
  return useStore(useMapStores().layerStore, selector);
}

export function useBaseMap(): BaseMapState {
  return useStore(useMapStores().baseMapStore);
}
