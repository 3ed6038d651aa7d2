import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMULATOR_PROJECT_ID } from '@dev/backend/emulatorConfig';
import { DEMO_ACCOUNTS, DEMO_TEAM_NAME } from '@dev/demo/demoAccounts';

import { runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'];
const HERMES_SIGNATURE = 'c61fbc03c103191f';
/** Expo ships the Hermes compiler for Linux on x64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** The project's modules that a bundle may contain, as source maps name them. */
const PRODUCTION_MODULE_PATTERN = /^\/(index\.ts$|src\/|assets\/)/;
const TEST_MODULE_PATTERN = /\.test\.tsx?$|\/(fixtures|testing)\//;
const PREVIEW_PACKAGE_PATTERN = /\/node_modules\/(maplibre-gl|react-native-web|idb-keyval)\//;

const FORBIDDEN_TEXTS = [
  EMULATOR_PROJECT_ID,
  DEMO_TEAM_NAME,
  'maplibregl',
  ...Object.values(DEMO_ACCOUNTS).flatMap(({ email, displayName }) => [email, displayName]),
];
/** Proves that the text search can find a string of the app in this bundle format. */
const REQUIRED_TEXT = 'EXPO_PUBLIC_MAPBOX_TOKEN';

function containsText(bundle: Buffer, text: string): boolean {
  // Hermes stores a string as UTF-16 unless it is ASCII.
  return bundle.includes(text, 0, 'utf8') || bundle.includes(text, 0, 'utf16le');
}

function isDevelopmentModule(source: string): boolean {
  if (source.includes('/node_modules/')) return PREVIEW_PACKAGE_PATTERN.test(source);
  // Metro's generated modules, such as `__prelude__`, have no path.
  if (!source.startsWith('/')) return false;
  return !PRODUCTION_MODULE_PATTERN.test(source) || TEST_MODULE_PATTERN.test(source);
}

function checkBundle(bundlePath: string): void {
  const bundle = readFileSync(bundlePath);
  if (CAN_COMPILE_BYTECODE) assert.equal(bundle.toString('hex', 0, 8), HERMES_SIGNATURE);
  assert.ok(containsText(bundle, REQUIRED_TEXT), `${bundlePath} lacks "${REQUIRED_TEXT}"`);
  assert.deepEqual(
    FORBIDDEN_TEXTS.filter((text) => containsText(bundle, text)),
    [],
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.ok(sources.includes('/src/app/App.tsx'), `${bundlePath}.map lacks /src/app/App.tsx`);
  assert.deepEqual(sources.filter(isDevelopmentModule), []);
  const sizeMb = (bundle.length / 1e6).toFixed(1);
  console.log(
    `${path.basename(path.dirname(bundlePath))}: ${sources.length} modules, ${sizeMb} MB`,
  );
}

/** Exports the release bundles to a temporary directory and checks them for development code. */
export function checkBundles(exportArguments: string[]): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sterwood-export-'));
  try {
    runExpo([
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--source-maps', '--output-dir', outputDirectory],
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
      ...exportArguments,
    ]);
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    for (const platform of PLATFORMS) {
      checkBundle(path.join(outputDirectory, metadata.fileMetadata[platform].bundle));
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
