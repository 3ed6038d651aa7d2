import { File, Paths } from 'expo-file-system';
import JSZip from 'jszip';

import { getGlyphArchiveAsset } from '@/services/mapGlyphs';

import { getGlyphsUrl, installGlyphs } from './installGlyphs';

jest.mock('@/services/mapGlyphs', () => ({ getGlyphArchiveAsset: jest.fn() }));

async function bundleArchive(hash, content) {
  const archive = new JSZip().file('Roboto-Bold/0-255.pbf', content);
  const file = new File(Paths.cache, `${hash}.zip`);
  file.create();
  file.write(await archive.generateAsync({ type: 'uint8array' }));
  const asset = { hash, downloadAsync: jest.fn(async () => ({ localUri: file.uri })) };
  getGlyphArchiveAsset.mockReturnValue(asset);
  return asset;
}

function readInstalledRange() {
  return new File(getGlyphsUrl().replace('{fontstack}/{range}', 'Roboto-Bold/0-255')).text();
}

test('the glyphs are installed where the style’s URL points', async () => {
  await bundleArchive('first', 'glyphs');
  await installGlyphs();
  expect(await readInstalledRange()).toBe('glyphs');
});

test('an installed archive is not read again', async () => {
  const asset = await bundleArchive('repeated', 'glyphs');
  await installGlyphs();
  await installGlyphs();
  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

test('the archive of an app update replaces the installed glyphs', async () => {
  await bundleArchive('old', 'old glyphs');
  await installGlyphs();
  await bundleArchive('new', 'new glyphs');
  await installGlyphs();
  expect(await readInstalledRange()).toBe('new glyphs');
});
