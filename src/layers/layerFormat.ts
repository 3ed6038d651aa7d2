import type { FeatureKind, LayerContent } from './layerTypes';

export const LAYER_FORMAT_VERSION = 1;

/** The files in a layer's directory, beside its overlay images. */
export const LAYER_FILES = {
  manifest: 'manifest.json',
  shapes: 'shapes.geojson',
  labels: 'labels.geojson',
  details: 'details.jsonl',
  index: 'index.bin',
} as const;

export interface LayerManifest {
  formatVersion: number;
  fileName: string;
  importedAt: number;
  content: LayerContent;
}

/** One line of the details file. */
export interface FeatureDetails {
  name: string;
  attributes: [name: string, value: string][];
  description: string;
  perimeterM: number;
}

/** The index has one row of 64-bit floats per feature. Byte ranges exclude their end. */
export const INDEX_COLUMNS = {
  kind: 0,
  folder: 1,
  areaM2: 2,
  lengthM: 3,
  /** West, south, east and north. */
  bounds: 4,
  /** Each of these is followed by the end of its byte range. */
  shapes: 8,
  labels: 10,
  details: 12,
} as const;

export const INDEX_ROW_LENGTH = 14;

/** The `kind` column is an index into this list. */
export const FEATURE_KINDS: readonly FeatureKind[] = ['polygon', 'line', 'point'];
