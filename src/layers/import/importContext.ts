import type { FileStorage } from '@/services/fileStorage';

import type { SchemaTitles } from '../kml/placemarkDetails';
import type { StyleScope, StyleTable } from '../kml/styleTable';
import type { FeatureKind, LayerOverlay } from '../layerTypes';
import type { ReadMeter } from '../source/readMeter';
import type { SourceFile } from '../source/sourceFile';
import type { TimeSlicer } from '../timeSlicer';
import type { FeatureWriter } from './featureWriter';
import type { FolderNode, FolderTree } from './folderTree';
import type { ImportNotices } from './importNotices';

/** The state of one import, shared by the main file and the files that it links to. */
export interface ImportContext {
  files: FileStorage;
  outputDirectory: string;
  slicer: TimeSlicer;
  meter: ReadMeter;
  features: FeatureWriter;
  folders: FolderTree;
  styles: StyleTable;
  /** The number of features of each kind, by style index. */
  styleUsage: Record<FeatureKind, number>[];
  schemaTitles: SchemaTitles;
  overlays: { overlay: LayerOverlay; drawOrder: number }[];
  notices: ImportNotices;
  importedFiles: Set<SourceFile>;
  /** KML and KMZ entries of the opened archives that nothing has linked to yet. */
  unreadFiles: Set<SourceFile>;
  /** Files that a style reference names, which are read for their styles at the end. */
  styleFiles: Set<SourceFile>;
}

/** Where an element is. */
export interface ElementLocation {
  file: SourceFile;
  /** The number of links and nested archives between the picked file and `file`. */
  linkDepth: number;
  folder: FolderNode;
  styleScope: StyleScope;
}
