// Runs the app's importer on one KML or KMZ file, and prints the layer as GeoJSON.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { getErrorMessage } from '@/domain/errors';
import { importLayer } from '@/layers/import/importLayer';
import { ImportRejection } from '@/layers/importRejection';

import { exportLayer } from './exportLayer';
import { createNodeFiles, openExternalFile } from './nodeFiles';

const REJECTION_EXIT_STATUS = 2;
const OUTPUT_DIRECTORY = 'layer';

async function convertLayer(paths: string[]): Promise<void> {
  if (paths.length !== 1) throw new Error('Usage: npm run -s convert-layer -- FILE');
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const file = await openExternalFile(resolve(process.env.INIT_CWD ?? '.', paths[0]!));
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'sterwood-layer-'));
  try {
    const files = createNodeFiles(temporaryDirectory);
    const content = await importLayer({ file, files, outputDirectory: OUTPUT_DIRECTORY });
    console.log(JSON.stringify(await exportLayer(files, OUTPUT_DIRECTORY, content)));
  } catch (error) {
    if (!(error instanceof ImportRejection)) throw error;
    console.log(JSON.stringify({ rejection: error.code, message: error.message }));
    process.exitCode = REJECTION_EXIT_STATUS;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

convertLayer(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
