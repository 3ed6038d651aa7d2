import { importLayer } from '@/layers/import/importLayer';
import { getFolderPath } from '@/layers/layerFolders';
import { LayerReader } from '@/layers/layerReader';
import {
  NAME_LABEL_KEY,
  type FeatureStyle,
  type LayerContent,
  type LayerFeature,
} from '@/layers/layerTypes';
import { createExternalFile } from '@dev/convertLayer/createExternalFile';

import { buildKml } from './kmlBuilders';
import { createMemoryFiles } from './memoryFiles';

interface TestLayer extends LayerContent {
  features: (LayerFeature & { style: FeatureStyle; folderPath: string[] })[];
  /** The count of each notice, by its code. */
  noticeCounts: Record<string, number>;
}

/** Imports a file's `content`, and reads all of it back. */
export async function importTestFile(content: string | Uint8Array): Promise<TestLayer> {
  const files = createMemoryFiles();
  const file = createExternalFile('plan.kml', content);
  const layerContent = await importLayer({ file, files, outputDirectory: 'layer' });
  const reader = await LayerReader.open(files, 'layer');
  const features: TestLayer['features'] = [];
  for (let id = 0; id < reader.featureCount; id++) {
    const feature = await reader.readFeature(id, NAME_LABEL_KEY);
    const [shape] = await reader.readShapes(id);
    const folderPath = getFolderPath({ content: layerContent }, feature.folder);
    features.push({ ...feature, style: layerContent.styles[shape!.properties.style]!, folderPath });
  }
  const noticeCounts = Object.fromEntries(
    layerContent.notices.map(({ code, count }) => [code, count]),
  );
  return { ...layerContent, features, noticeCounts };
}

/** Imports a KML file whose `Document` holds `body`. */
export function importTestDocument(body: string): Promise<TestLayer> {
  return importTestFile(buildKml(body));
}
