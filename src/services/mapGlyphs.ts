import { Asset } from 'expo-asset';

/** Returns the bundled ZIP archive of `{fontstack}/{range}.pbf` files. */
export function getGlyphArchiveAsset(): Asset {
  return Asset.fromModule(require('../../assets/glyphs/glyphs.zip'));
}
