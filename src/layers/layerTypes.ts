import type { MultiLineString, MultiPoint, MultiPolygon } from 'geojson';

import type { Coordinates } from '@/domain/records';

export type LngLat = [lng: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];

export type FeatureKind = 'polygon' | 'line' | 'point';

/** The folder index of a feature or overlay that is outside every KML `Folder`. */
export const NO_FOLDER = -1;

/** The key of the label field that holds each feature's name. */
export const NAME_LABEL_KEY = 'name';

/** The properties of each feature in the shapes file. */
export interface ShapeProperties {
  /** The feature's position in the layer, from 0. The parts of a mixed geometry share it. */
  id: number;
  /** An index into `LayerContent.folders`, or `NO_FOLDER`. */
  folder: number;
  /** An index into `LayerContent.styles`. */
  style: number;
}

/** The properties of each point in the labels file, with one more per `LabelField.key`. */
export interface LabelProperties {
  id: number;
  folder: number;
  kind: FeatureKind;
  [labelKey: string]: string | number;
}

/** A resolved KML style. Colours are `#rrggbb`. A value that the file does not set is absent. */
export interface FeatureStyle {
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  fill?: string;
  /** 0 for a polygon that has only an outline. */
  fillOpacity?: number;
  /** `false` if polygons have no outline. Lines are drawn regardless. */
  hasOutline?: boolean;
  pointColor?: string;
  /** `false` if points only carry a label. */
  hasIcon?: boolean;
}

export interface LayerFolder {
  name: string;
  /** The index of the enclosing folder, which is lower than this folder's, or `NO_FOLDER`. */
  parent: number;
  /** Features and overlays, including those of nested folders. */
  itemCount: number;
  isInitiallyVisible: boolean;
}

export interface LabelField {
  /** The property in the labels file. */
  key: string;
  /** The attribute name that the user sees. */
  title: string;
}

export interface LayerOverlay {
  name: string;
  folder: number;
  /** The image, relative to the layer's directory. */
  fileName: string;
  /** The image's top-left, top-right, bottom-right and bottom-left corners. */
  corners: [LngLat, LngLat, LngLat, LngLat];
  opacity: number;
}

/** Something that the import skipped or changed. `message` is a sentence for the user. */
export interface ImportNotice {
  code: string;
  count: number;
  message: string;
  /** The names of the first few affected items. */
  examples: string[];
}

/** What the import found. It never changes afterwards. */
export interface LayerContent {
  bounds: Bounds;
  /** A feature of mixed geometry counts once, as its kind of highest dimension. */
  featureCounts: Record<FeatureKind, number>;
  totalAreaM2: number;
  /** The length of lines. Perimeters are excluded. */
  totalLengthM: number;
  /** The colour that most features have, or `null` if the file gives them none. */
  mainColor: string | null;
  styles: FeatureStyle[];
  /** Folders that have content, each directly followed by its descendants. */
  folders: LayerFolder[];
  labelFields: LabelField[];
  /** The label field that best identifies the features. */
  defaultLabelKey: string | null;
  /** In drawing order, bottom first. */
  overlays: LayerOverlay[];
  notices: ImportNotice[];
}

export interface LayerSettings {
  name: string;
  isVisible: boolean;
  /** Multiplies the file's opacities; from 0 to 1. */
  opacity: number;
  /** `#rrggbb`, or `null` for the file's colours. */
  colorOverride: string | null;
  /** A `LabelField.key`, or `null` for no labels. */
  labelKey: string | null;
  /** Indices of the folders that are switched off. Their descendants are hidden too. */
  disabledFolders: number[];
}

export interface LayerUris {
  shapes: string;
  labels: string;
  /** One image URI per entry of `LayerContent.overlays`. */
  overlays: string[];
}

export interface Layer {
  id: string;
  fileName: string;
  importedAt: number;
  content: LayerContent;
  uris: LayerUris;
  settings: LayerSettings;
}

export interface FeatureListItem {
  id: number;
  /** Empty if the file gives the feature neither a name nor an identifying attribute. */
  name: string;
  kind: FeatureKind;
  folder: number;
  bounds: Bounds;
  areaM2: number;
  lengthM: number;
}

export interface FeatureAttribute {
  name: string;
  value: string;
}

export type FeatureGeometry = MultiPolygon | MultiLineString | MultiPoint;

export interface LayerFeature extends FeatureListItem {
  perimeterM: number;
  /** A position inside the polygon, halfway along the line, or the point itself. */
  anchor: Coordinates;
  /** Plain text. */
  attributes: FeatureAttribute[];
  /** Plain text, without the table rows that became attributes. */
  description: string;
  /** At most one geometry per kind. */
  geometries: FeatureGeometry[];
}

export interface ContainingFeature {
  layerId: string;
  layerName: string;
  featureId: number;
  name: string;
}

export type RejectionCode =
  | 'sizeLimitExceeded'
  | 'invalidFormat'
  | 'noGeometry'
  | 'projectedCoordinates'
  | 'missingOverlayImage'
  | 'remoteLinksOnly';

export interface ImportProgress {
  /** From 0 to 1. */
  fraction: number;
  featureCount: number;
}

export type ImportState =
  | { status: 'idle' }
  | { status: 'nameConflict'; fileName: string; layerName: string }
  | { status: 'importing'; fileName: string; progress: ImportProgress }
  | { status: 'imported'; fileName: string; layerId: string }
  | {
      status: 'failed';
      fileName: string;
      /** `storageFailure`: the device could not read the file or write the layer. */
      code: RejectionCode | 'storageFailure';
      /** The cause and the remedy, for the user. */
      message: string;
    };
