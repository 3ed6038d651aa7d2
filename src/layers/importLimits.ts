export const BYTES_PER_MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  maxFileBytes: 20 * BYTES_PER_MB,
  maxInflatedBytes: 200 * BYTES_PER_MB,
  maxNestingDepth: 100,
  maxLinkDepth: 20,
  maxFeatureCount: 250_000,
  /** Each overlay is a map source with its own texture. */
  maxOverlayCount: 100,
  /** One placemark is held in memory at a time, and these three limits bound it. */
  maxPlacemarkCharacters: 24 * BYTES_PER_MB,
  maxPlacemarkElements: 500_000,
  maxPlacemarkPositions: 1_000_000,
  maxDescriptionLength: 20_000,
} as const;
