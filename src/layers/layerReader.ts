import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Feature, Point } from 'geojson';

import type { FileStorage } from '@/services/fileStorage';

import {
  FEATURE_KINDS,
  INDEX_COLUMNS,
  INDEX_ROW_LENGTH,
  LAYER_FILES,
  type FeatureDetails,
} from './layerFormat';
import {
  NAME_LABEL_KEY,
  type FeatureGeometry,
  type FeatureListItem,
  type LabelProperties,
  type LayerFeature,
  type ShapeProperties,
} from './layerTypes';
import { createTimeSlicer } from './timeSlicer';

const LIST_PAGE_SIZE = 250;

const decoder = new TextDecoder();

type ShapeFeature = Feature<FeatureGeometry, ShapeProperties>;
type LabelFeature = Feature<Point, LabelProperties>;

/**
 * Reads single features of a stored layer by their byte ranges. `nameKey` is the label field that
 * names them; a feature without that field keeps its own name.
 */
export class LayerReader {
  private readonly files: FileStorage;
  private readonly directory: string;
  private readonly index: Float64Array;
  readonly featureCount: number;

  private constructor(files: FileStorage, directory: string, index: Float64Array) {
    this.files = files;
    this.directory = directory;
    this.index = index;
    this.featureCount = index.length / INDEX_ROW_LENGTH;
  }

  static async open(files: FileStorage, directory: string): Promise<LayerReader> {
    // The copy starts at offset 0 of its buffer, as a `Float64Array` needs aligned bytes.
    const bytes = new Uint8Array(await files.readBytes(`${directory}/${LAYER_FILES.index}`));
    return new LayerReader(files, directory, new Float64Array(bytes.buffer));
  }

  /** Returns what the index holds of feature `id`, without reading a file. */
  getIndexEntry(id: number): Omit<FeatureListItem, 'name'> {
    const { index } = this;
    const row = id * INDEX_ROW_LENGTH;
    const west = row + INDEX_COLUMNS.bounds;
    return {
      id,
      kind: FEATURE_KINDS[index[row + INDEX_COLUMNS.kind]!]!,
      folder: index[row + INDEX_COLUMNS.folder]!,
      bounds: [index[west]!, index[west + 1]!, index[west + 2]!, index[west + 3]!],
      areaM2: index[row + INDEX_COLUMNS.areaM2]!,
      lengthM: index[row + INDEX_COLUMNS.lengthM]!,
    };
  }

  readShapes(id: number): Promise<ShapeFeature[]> {
    return this.readRecords<ShapeFeature>('shapes', id, id);
  }

  async readName(id: number, nameKey: string): Promise<string> {
    const [label] = await this.readRecords<LabelFeature>('labels', id, id);
    return getName(label!.properties, nameKey);
  }

  async readFeature(id: number, nameKey: string): Promise<LayerFeature> {
    if (!(id >= 0 && id < this.featureCount)) {
      throw new RangeError(`Feature id ${id} is outside the layer in ${this.directory}`);
    }
    const [shapes, [label], [details]] = await Promise.all([
      this.readShapes(id),
      this.readRecords<LabelFeature>('labels', id, id),
      this.readRecords<FeatureDetails>('details', id, id),
    ]);
    const [lng, lat] = label!.geometry.coordinates;
    return {
      ...this.getIndexEntry(id),
      // A label shortens a long name, so the name itself comes from the details.
      name: nameKey === NAME_LABEL_KEY ? details!.name : getName(label!.properties, nameKey),
      perimeterM: details!.perimeterM,
      anchor: { lat: lat!, lng: lng! },
      attributes: details!.attributes.map(([name, value]) => ({ name, value })),
      description: details!.description,
      geometries: shapes.map(({ geometry }) => geometry),
    };
  }

  async listFeatures(nameKey: string): Promise<FeatureListItem[]> {
    const slicer = createTimeSlicer();
    const items: FeatureListItem[] = [];
    for (let firstId = 0; firstId < this.featureCount; firstId += LIST_PAGE_SIZE) {
      await slicer.yieldIfDue();
      const lastId = Math.min(firstId + LIST_PAGE_SIZE, this.featureCount) - 1;
      for (const { properties } of await this.readRecords<LabelFeature>(
        'labels',
        firstId,
        lastId,
      )) {
        items.push({ ...this.getIndexEntry(properties.id), name: getName(properties, nameKey) });
      }
    }
    return items;
  }

  /** Parses the comma-separated JSON values of the features from `firstId` to `lastId`. */
  private async readRecords<Value>(
    file: 'shapes' | 'labels' | 'details',
    firstId: number,
    lastId: number,
  ): Promise<Value[]> {
    const start = this.index[firstId * INDEX_ROW_LENGTH + INDEX_COLUMNS[file]]!;
    const end = this.index[lastId * INDEX_ROW_LENGTH + INDEX_COLUMNS[file] + 1]!;
    const reader = await this.files.openReader(`${this.directory}/${LAYER_FILES[file]}`);
    try {
      return JSON.parse(`[${decoder.decode(await reader.read(start, end - start))}]`);
    } finally {
      reader.close();
    }
  }
}

function getName(properties: LabelProperties, nameKey: string): string {
  return String(properties[nameKey] ?? properties[NAME_LABEL_KEY] ?? '');
}
