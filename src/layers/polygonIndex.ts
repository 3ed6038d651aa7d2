import Flatbush from 'flatbush';

import type { Coordinates } from '@/domain/records';

import { containsPosition } from './containsPosition';
import type { LayerReader } from './layerReader';
import type { FeatureGeometry } from './layerTypes';
import { createTimeSlicer } from './timeSlicer';

/** Building a tree cannot be interrupted, so a large layer gets several small ones. */
const FEATURES_PER_TREE = 1024;
/** Successive GPS fixes test the same few polygons. */
const MAX_CACHED_GEOMETRY_COUNT = 16;

interface ContainingPolygon {
  featureId: number;
  name: string;
  areaM2: number;
}

interface PolygonQuery {
  coordinates: Coordinates;
  hiddenFolders: ReadonlySet<number>;
  nameKey: string;
}

interface BoundsTree {
  tree: Flatbush;
  featureIds: number[];
}

/** Finds the polygons at a position by their bounding boxes, and reads only those. */
export class PolygonIndex {
  private readonly reader: LayerReader;
  private readonly trees: BoundsTree[];
  private readonly geometryCache = new Map<number, FeatureGeometry[]>();

  private constructor(reader: LayerReader, trees: BoundsTree[]) {
    this.reader = reader;
    this.trees = trees;
  }

  static async build(reader: LayerReader): Promise<PolygonIndex> {
    const slicer = createTimeSlicer();
    const trees: BoundsTree[] = [];
    for (let firstId = 0; firstId < reader.featureCount; firstId += FEATURES_PER_TREE) {
      await slicer.yieldIfDue();
      const length = Math.min(FEATURES_PER_TREE, reader.featureCount - firstId);
      const polygons = Array.from({ length }, (_, offset) =>
        reader.getIndexEntry(firstId + offset),
      ).filter(({ kind }) => kind === 'polygon');
      if (polygons.length === 0) continue;
      const tree = new Flatbush(polygons.length);
      for (const { bounds } of polygons) tree.add(...bounds);
      tree.finish();
      trees.push({ tree, featureIds: polygons.map(({ id }) => id) });
    }
    return new PolygonIndex(reader, trees);
  }

  /** Returns the smallest named polygon outside `hiddenFolders` that contains `coordinates`. */
  async findSmallestPolygon(query: PolygonQuery): Promise<ContainingPolygon | null> {
    const { coordinates, hiddenFolders, nameKey } = query;
    const { lat, lng } = coordinates;
    const candidates = this.trees
      .flatMap(({ tree, featureIds }) =>
        tree.search(lng, lat, lng, lat).map((item) => this.reader.getIndexEntry(featureIds[item]!)),
      )
      .filter(({ folder }) => !hiddenFolders.has(folder))
      .sort((first, second) => first.areaM2 - second.areaM2);

    for (const { id, bounds, areaM2 } of candidates) {
      const geometries = this.geometryCache.get(id) ?? (await this.readGeometries(id));
      if (!containsPosition({ bounds, geometries }, coordinates)) continue;
      const name = await this.reader.readName(id, nameKey);
      if (name !== '') return { featureId: id, name, areaM2 };
    }
    return null;
  }

  private async readGeometries(id: number): Promise<FeatureGeometry[]> {
    const geometries = (await this.reader.readShapes(id)).map(({ geometry }) => geometry);
    if (this.geometryCache.size >= MAX_CACHED_GEOMETRY_COUNT) this.geometryCache.clear();
    this.geometryCache.set(id, geometries);
    return geometries;
  }
}
