/** The synced record types. Timestamps are epoch milliseconds, and an absent value is `null`. */

export const PRODUCT_TYPES = [
  'firewood',
  'log',
  'pulpwood',
  'mineProp',
  'industrialOther',
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];
export type StackedProductType = Exclude<ProductType, 'log'>;

export interface RecordMetadata {
  id: string;
  createdBy: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  /** `null` for a position chosen on the map. */
  accuracyM: number | null;
}

export interface Compartment extends RecordMetadata {
  code: string;
  name: string;
  kind: 'standing' | 'harvested';
}

export interface LogPiece {
  lengthM: number;
  midDiameterCm: number;
  volumeM3: number;
}

export interface StackDescription {
  number: string;
  compartmentId: string;
  productType: ProductType;
  species: string;
  materialType: string;
  qualityClass: string;
}

export interface StackVolume {
  /** `null` for logs. */
  volumeSter: number | null;
  volumeM3: number;
}

/** A log stack has `pieces` and null dimensions; any other stack has dimensions and no `pieces`. */
export interface Stack extends RecordMetadata, StackDescription, StackVolume {
  lengthM: number | null;
  widthM: number | null;
  heightM: number | null;
  m3PerSter: number | null;
  pieces: LogPiece[];
  position: Position | null;
  note: string;
}

export interface TallyRow {
  species: string;
  diameterClassCm: number;
  heightM: number | null;
  count: number;
}

export interface Tally extends RecordMetadata {
  compartmentId: string;
  measuredAt: number;
  classStepCm: 2 | 4;
  rows: TallyRow[];
}

export interface ProductionTarget extends RecordMetadata {
  compartmentId: string;
  sourceTallyId: string;
  rows: TallyRow[];
  targetVolumeM3: number;
  /** Trees in `rows` whose diameter class had no per-tree volume at import. */
  excludedTreeCount: number;
}

/** A copy of a stack as it was at `addedAt`. Later edits of the stack do not change it. */
export interface ShipmentLine extends StackDescription, StackVolume {
  stackId: string;
  addedAt: number;
}

export interface Shipment extends RecordMetadata {
  /** Local calendar day, as `yyyy-MM-dd`. */
  date: string;
  plate: string;
  destination: string;
  lines: ShipmentLine[];
}

export interface FieldPoint extends RecordMetadata {
  label: string;
  note: string;
  position: Position;
}

export interface Photo extends RecordMetadata {
  recordType: 'stack' | 'point';
  recordId: string;
  /** `null` until the file is uploaded. */
  remoteUrl: string | null;
  position: Position | null;
  takenAt: number;
}

/** One record per team. Its `id` is the team id and its author is the team owner. */
export interface ConversionFactors extends RecordMetadata {
  m3PerSter: Record<StackedProductType, number>;
  /** m³ per tree, keyed by diameter class in centimetres. */
  volumePerTreeByClass: Record<string, number>;
}

export interface RecordTypes {
  conversionFactors: ConversionFactors;
  compartments: Compartment;
  stacks: Stack;
  shipments: Shipment;
  tallies: Tally;
  productionTargets: ProductionTarget;
  fieldPoints: FieldPoint;
  photos: Photo;
}

export type CollectionName = keyof RecordTypes;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'conversionFactors',
  'compartments',
  'stacks',
  'shipments',
  'tallies',
  'productionTargets',
  'fieldPoints',
  'photos',
];

export type SyncState = 'pending' | 'synced' | 'error';

/** A record as the device stores it. `syncState` never leaves the device. */
export type LocalRecord<C extends CollectionName> = RecordTypes[C] & { syncState: SyncState };

/** The fields of a record that a user edits. */
export type RecordFields<C extends CollectionName> = Omit<RecordTypes[C], keyof RecordMetadata>;
