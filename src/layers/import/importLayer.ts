import type { ExternalFile } from '@/services/filePicker';
import type { ByteWriter, FileStorage } from '@/services/fileStorage';

import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection } from '../importRejection';
import { StyleTable } from '../kml/styleTable';
import type { ImportProgress, LayerContent } from '../layerTypes';
import { ReadMeter } from '../source/readMeter';
import { createTimeSlicer } from '../timeSlicer';
import { FeatureWriter } from './featureWriter';
import { FolderTree } from './folderTree';
import type { ImportContext } from './importContext';
import { ImportNotices } from './importNotices';
import { importSource } from './importSource';
import { summarizeImport } from './summarizeImport';

const PROGRESS_INTERVAL_MS = 100;

export interface ImportOptions {
  file: ExternalFile;
  files: FileStorage;
  /** Receives the layer's data files. The caller removes it if the import throws. */
  outputDirectory: string;
  /** Called between time slices. An error that it throws ends the import. */
  onProgress?(progress: ImportProgress): void;
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.maxFileBytes) throw new ImportRejection('fileTooLarge');
}

/** Streams a KML or KMZ file into layer files. Throws `ImportRejection` for a file at fault. */
export async function importLayer(options: ImportOptions): Promise<LayerContent> {
  const { file, files, outputDirectory } = options;
  assertFileSize(file.size);
  const reader = await file.openReader();
  const writers: ByteWriter[] = [];
  try {
    // Some Android document providers report a size only once the file is open.
    assertFileSize(reader.size);
    if (reader.size === 0) throw new ImportRejection('empty');
    const features = await FeatureWriter.open(async (fileName) => {
      const writer = await files.createWriter(`${outputDirectory}/${fileName}`);
      writers.push(writer);
      return writer;
    });
    const context = createImportContext(options, features);
    await importSource(context, file.name, reader);
    const content = await context.slicer.runTask(summarizeImport(context));
    await features.finishFiles();
    return content;
  } finally {
    reader.close();
    await Promise.all(writers.map((writer) => writer.close()));
  }
}

function createImportContext(options: ImportOptions, features: FeatureWriter): ImportContext {
  const meter = new ReadMeter();
  let reportedAt = 0;

  function reportProgress(): void {
    if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = Date.now();
    options.onProgress?.({ fraction: meter.getFraction(), featureCount: features.featureCount });
  }

  return {
    files: options.files,
    outputDirectory: options.outputDirectory,
    slicer: createTimeSlicer(reportProgress),
    meter,
    features,
    folders: new FolderTree(),
    styles: new StyleTable(),
    styleUsage: [],
    schemaTitles: new Map(),
    overlays: [],
    notices: new ImportNotices(),
    importedFiles: new Set(),
    unreadFiles: new Set(),
    styleFiles: new Set(),
  };
}
