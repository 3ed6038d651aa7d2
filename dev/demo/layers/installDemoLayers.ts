import { createLayerStore } from '@/store/layerStore';
import type { LayerStoreOptions } from '@/store/layerStoreTypes';
import { createExternalFile } from '@dev/convertLayer/createExternalFile';

import { createDemoKmz, DEMO_LAYERS } from './demoLayers';

/** Imports the demo KMZ files with the app's importer, once for each user of a device. */
export async function installDemoLayers({ services, userId }: LayerStoreOptions): Promise<void> {
  const installedKey = `demo/layersInstalled/${userId}`;
  if (await services.storage.getItem(installedKey)) return;

  const store = createLayerStore({ services, userId });
  await store.getState().loadLayers();
  // An interrupted installation has left some of the layers.
  const existingNames = new Set(store.getState().layers.map(({ settings }) => settings.name));
  for (const demoLayer of DEMO_LAYERS.filter(({ name }) => !existingNames.has(name))) {
    await store
      .getState()
      .importFile(createExternalFile(`${demoLayer.name}.kmz`, await createDemoKmz(demoLayer)));
    const {
      importState,
      layers: [layer],
      updateLayerSettings,
    } = store.getState();
    if (importState.status !== 'imported' || !layer) {
      throw new Error(`Importing "${demoLayer.name}" failed: ${JSON.stringify(importState)}`);
    }
    await updateLayerSettings(layer.id, { isVisible: demoLayer.isVisible });
  }
  await services.storage.setItem(installedKey, 'true');
}
