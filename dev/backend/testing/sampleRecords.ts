import { randomUUID } from 'node:crypto';

import type {
  CollectionName,
  LogPiece,
  RecordFields,
  RecordTypes,
  ShipmentLine,
  TallyRow,
} from '@/domain/records';

export const SAMPLE_POSITION = { lat: 40.7, lng: 31.6, accuracyM: 4.5 };
export const SAMPLE_PIECE: LogPiece = { lengthM: 4, midDiameterCm: 30, volumeM3: 0.283 };
export const SAMPLE_ROW: TallyRow = {
  species: 'Beech',
  diameterClassCm: 30,
  heightM: null,
  count: 10,
};

const STACK_SUMMARY = {
  number: 'A-12',
  compartmentId: randomUUID(),
  productType: 'firewood',
  species: 'Beech',
  materialType: 'Split',
  qualityClass: 'II',
  volumeSter: 3,
  volumeM3: 1.95,
} as const;

export const SAMPLE_LINE: ShipmentLine = {
  ...STACK_SUMMARY,
  stackId: randomUUID(),
  addedAt: 1_700_000_000_000,
};

/** The fields that turn the sample stack into a log stack. */
export const LOG_FIELDS = {
  productType: 'log',
  lengthM: null,
  widthM: null,
  heightM: null,
  m3PerSter: null,
  volumeSter: null,
  pieces: [SAMPLE_PIECE],
};

export const SAMPLE_FIELDS: { [C in CollectionName]: RecordFields<C> } = {
  conversionFactors: {
    m3PerSter: { firewood: 0.6, pulpwood: 0.7, mineProp: 0.7, industrialOther: 0.7 },
    volumePerTreeByClass: { 30: 0.6 },
  },
  compartments: { code: '5', name: 'North slope', kind: 'standing' },
  stacks: {
    ...STACK_SUMMARY,
    lengthM: 2,
    widthM: 1,
    heightM: 1.5,
    m3PerSter: 0.65,
    pieces: [],
    position: SAMPLE_POSITION,
    note: 'Beside the bridge',
  },
  shipments: {
    date: '2026-05-04',
    plate: '14 AB 123',
    destination: 'Sawmill',
    lines: [SAMPLE_LINE],
  },
  tallies: {
    compartmentId: randomUUID(),
    measuredAt: 1_700_000_000_000,
    classStepCm: 2,
    rows: [SAMPLE_ROW],
  },
  productionTargets: {
    compartmentId: randomUUID(),
    sourceTallyId: randomUUID(),
    rows: [SAMPLE_ROW],
    targetVolumeM3: 6,
    excludedTreeCount: 0,
  },
  fieldPoints: { label: 'Landing', note: '', position: SAMPLE_POSITION },
  photos: {
    recordType: 'stack',
    recordId: randomUUID(),
    remoteUrl: null,
    position: null,
    takenAt: 1_700_000_000_000,
  },
};

/** Returns a valid record with a new id, last updated now. */
export function createSampleRecord<C extends CollectionName>(
  collection: C,
  createdBy: string,
): RecordTypes[C] {
  const now = Date.now();
  const metadata = { id: randomUUID(), createdBy, createdAt: now, updatedAt: now, deleted: false };
  return { ...metadata, ...SAMPLE_FIELDS[collection] } as RecordTypes[C];
}
