/** Input limits. `firestore.rules` repeats them, and the rule tests check that the two agree. */
export const LIMITS = {
  maxLengthM: 30,
  maxWidthM: 10,
  maxHeightM: 10,
  minDiameterCm: 5,
  maxDiameterCm: 200,
  maxM3PerSter: 1,
  maxTreeHeightM: 100,
  maxTreeVolumeM3: 100,
  maxTreesPerRow: 99_999,
  maxRowsPerTally: 2000,
  maxPiecesPerStack: 2000,
  maxStacksPerShipment: 500,
  /** Stack numbers, compartment codes and vehicle plates. */
  maxCodeLength: 40,
  /** Names, labels, destinations and pick-list values. */
  maxNameLength: 100,
  maxNoteLength: 2000,
  maxPhotoBytes: 4 * 1024 * 1024,
  inviteCodeLength: 8,
} as const;
