import type { Layer, LayerContent, LayerSettings } from '@/layers/layerTypes';

interface LayerOverrides {
  id?: string;
  content?: Partial<LayerContent>;
  settings?: Partial<LayerSettings>;
}

/** Returns a visible layer with one unstyled polygon. Its files do not exist. */
export function buildLayer({ id = 'plan', content, settings }: LayerOverrides = {}): Layer {
  const directory = `file:///documents/layers/${id}`;
  return {
    id,
    fileName: `${id}.kmz`,
    importedAt: 0,
    content: {
      bounds: [31.6, 40.6, 31.61, 40.61],
      featureCounts: { polygon: 1, line: 0, point: 0 },
      totalAreaM2: 940_000,
      totalLengthM: 0,
      mainColor: null,
      styles: [{}],
      folders: [],
      labelFields: [{ key: 'name', title: 'Name' }],
      defaultLabelKey: 'name',
      overlays: [],
      notices: [],
      ...content,
    },
    uris: {
      shapes: `${directory}/shapes.geojson`,
      labels: `${directory}/labels.geojson`,
      overlays: (content?.overlays ?? []).map(({ fileName }) => `${directory}/${fileName}`),
    },
    settings: {
      name: id,
      isVisible: true,
      opacity: 1,
      colorOverride: null,
      labelKey: 'name',
      disabledFolders: [],
      ...settings,
    },
  };
}
