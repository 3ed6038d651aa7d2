import type { ByteWriter } from '@/services/fileStorage';

import { createEmptyBounds, mergeBounds } from '../bounds';
import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection } from '../importRejection';
import type { PlacemarkGeometry } from '../kml/geometry';
import {
  FEATURE_KINDS,
  INDEX_COLUMNS,
  INDEX_ROW_LENGTH,
  LAYER_FILES,
  type FeatureDetails,
} from '../layerFormat';
import type { Bounds, FeatureAttribute, FeatureKind, LabelProperties } from '../layerTypes';
import type { Task } from '../timeSlicer';
import { LabelFields } from './labelFields';
import { findLabelPoint } from './labelPoint';
import { OutputFile } from './outputFile';
import { writeShapes } from './writeShapes';

const COLLECTION_START = '{"type":"FeatureCollection","features":[\n';
const COLLECTION_END = '\n]}\n';

interface ImportedFeature {
  name: string;
  kind: FeatureKind;
  geometry: PlacemarkGeometry;
  attributes: FeatureAttribute[];
  description: string;
  folder: number;
  style: number;
}

type OutputFiles = Record<'shapes' | 'labels' | 'details' | 'index', OutputFile>;

/** Appends features to a layer's four data files, and keeps their totals. */
export class FeatureWriter {
  private readonly files: OutputFiles;
  readonly labelFields = new LabelFields();
  readonly bounds = createEmptyBounds();
  readonly featureCounts: Record<FeatureKind, number> = { polygon: 0, line: 0, point: 0 };
  featureCount = 0;
  totalAreaM2 = 0;
  totalLengthM = 0;

  private constructor(files: OutputFiles) {
    this.files = files;
    files.shapes.writeText(COLLECTION_START);
    files.labels.writeText(COLLECTION_START);
  }

  /** The caller closes the writers that `createWriter` returns. */
  static async open(createWriter: (name: string) => Promise<ByteWriter>): Promise<FeatureWriter> {
    return new FeatureWriter({
      shapes: new OutputFile(await createWriter(LAYER_FILES.shapes)),
      labels: new OutputFile(await createWriter(LAYER_FILES.labels)),
      details: new OutputFile(await createWriter(LAYER_FILES.details)),
      index: new OutputFile(await createWriter(LAYER_FILES.index)),
    });
  }

  *writeFeature(feature: ImportedFeature): Task {
    const { name, kind, geometry, attributes, description, folder, style } = feature;
    const { shapes, labels, details, index } = this.files;
    const id = this.featureCount++;
    if (id === IMPORT_LIMITS.maxFeatureCount) throw new ImportRejection('tooManyFeatures');
    const { bounds, areaM2, perimeterM, lengthM } = measureGeometry(geometry);
    this.featureCounts[kind]++;
    this.totalAreaM2 += areaM2;
    this.totalLengthM += lengthM;
    mergeBounds(this.bounds, bounds);

    const row = new Float64Array(INDEX_ROW_LENGTH);
    row[INDEX_COLUMNS.kind] = FEATURE_KINDS.indexOf(kind);
    row[INDEX_COLUMNS.folder] = folder;
    row[INDEX_COLUMNS.areaM2] = areaM2;
    row[INDEX_COLUMNS.lengthM] = lengthM;
    row.set(bounds, INDEX_COLUMNS.bounds);

    if (id > 0) shapes.writeText(',\n');
    row[INDEX_COLUMNS.shapes] = shapes.getOffset();
    yield* writeShapes(shapes, geometry, { id, folder, style });
    row[INDEX_COLUMNS.shapes + 1] = shapes.getOffset();

    const labelProperties: LabelProperties = { id, folder, kind };
    this.labelFields.addFeature(labelProperties, name, attributes);
    const point = { type: 'Point', coordinates: findLabelPoint(geometry) };
    if (id > 0) labels.writeText(',\n');
    row[INDEX_COLUMNS.labels] = labels.getOffset();
    labels.writeText(
      JSON.stringify({ type: 'Feature', properties: labelProperties, geometry: point }),
    );
    row[INDEX_COLUMNS.labels + 1] = labels.getOffset();

    const pairs = attributes.map(({ name, value }): [string, string] => [name, value]);
    const record: FeatureDetails = { name, attributes: pairs, description, perimeterM };
    row[INDEX_COLUMNS.details] = details.getOffset();
    details.writeText(`${JSON.stringify(record)}\n`);
    row[INDEX_COLUMNS.details + 1] = details.getOffset();

    index.writeBytes(new Uint8Array(row.buffer));
  }

  async flushFullBuffers(): Promise<void> {
    for (const file of Object.values(this.files)) {
      if (file.isBufferFull()) await file.flushBuffer();
    }
  }

  async finishFiles(): Promise<void> {
    this.files.shapes.writeText(COLLECTION_END);
    this.files.labels.writeText(COLLECTION_END);
    for (const file of Object.values(this.files)) await file.flushBuffer();
  }
}

interface Measurements {
  bounds: Bounds;
  areaM2: number;
  /** The length of all rings, those of holes included. */
  perimeterM: number;
  lengthM: number;
}

function measureGeometry({ polygons, lines, points }: PlacemarkGeometry): Measurements {
  const total = { bounds: createEmptyBounds(), areaM2: 0, perimeterM: 0, lengthM: 0 };
  for (const rings of polygons) {
    let areaM2 = 0;
    for (const ring of rings) {
      areaM2 += ring === rings[0] ? ring.areaM2 : -ring.areaM2;
      total.perimeterM += ring.lengthM;
      mergeBounds(total.bounds, ring.bounds);
    }
    total.areaM2 += Math.max(areaM2, 0);
  }
  for (const path of lines.concat(points)) {
    total.lengthM += path.lengthM;
    mergeBounds(total.bounds, path.bounds);
  }
  return total;
}
