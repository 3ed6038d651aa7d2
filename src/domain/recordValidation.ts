import { isMatch } from 'date-fns/isMatch';

import {
  PRODUCT_TYPES,
  type CollectionName,
  type ConversionFactors,
  type LogPiece,
  type Position,
  type RecordMetadata,
  type RecordTypes,
  type ShipmentLine,
  type StackDescription,
  type StackVolume,
  type TallyRow,
} from './records';
import {
  createArrayGuard,
  createDictionaryGuard,
  createEnumGuard,
  createNullableGuard,
  createObjectGuard,
  createRangeGuard,
  isBoolean,
  isObject,
  isString,
  type FieldGuards,
  type Guard,
} from './typeGuards';

const MAX_DATE_MS = 8.64e15;

const isTimestamp = createRangeGuard(0, MAX_DATE_MS);
const isQuantity = createRangeGuard(0, Number.MAX_SAFE_INTEGER);
const isNullableQuantity = createNullableGuard(isQuantity);

function isCalendarDay(value: unknown): value is string {
  return isString(value) && /^\d{4}-\d{2}-\d{2}$/.test(value) && isMatch(value, 'yyyy-MM-dd');
}

const isPosition = createObjectGuard<Position>({
  lat: createRangeGuard(-90, 90),
  lng: createRangeGuard(-180, 180),
  accuracyM: isNullableQuantity,
});

const isLogPiece = createObjectGuard<LogPiece>({
  lengthM: isQuantity,
  midDiameterCm: isQuantity,
  volumeM3: isQuantity,
});

const isTallyRow = createObjectGuard<TallyRow>({
  species: isString,
  diameterClassCm: isQuantity,
  heightM: isNullableQuantity,
  count: isQuantity,
});

const METADATA_GUARDS: FieldGuards<RecordMetadata> = {
  id: isString,
  createdBy: isString,
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  deleted: isBoolean,
};

const STACK_SUMMARY_GUARDS: FieldGuards<StackDescription & StackVolume> = {
  number: isString,
  compartmentId: isString,
  productType: createEnumGuard(PRODUCT_TYPES),
  species: isString,
  materialType: isString,
  qualityClass: isString,
  volumeSter: isNullableQuantity,
  volumeM3: isQuantity,
};

const RECORD_GUARDS: { [C in CollectionName]: FieldGuards<RecordTypes[C]> } = {
  conversionFactors: {
    ...METADATA_GUARDS,
    m3PerSter: createObjectGuard<ConversionFactors['m3PerSter']>({
      firewood: isQuantity,
      pulpwood: isQuantity,
      mineProp: isQuantity,
      industrialOther: isQuantity,
    }),
    volumePerTreeByClass: createDictionaryGuard(isQuantity),
  },
  compartments: {
    ...METADATA_GUARDS,
    code: isString,
    name: isString,
    kind: createEnumGuard(['standing', 'harvested']),
  },
  stacks: {
    ...METADATA_GUARDS,
    ...STACK_SUMMARY_GUARDS,
    lengthM: isNullableQuantity,
    widthM: isNullableQuantity,
    heightM: isNullableQuantity,
    m3PerSter: isNullableQuantity,
    pieces: createArrayGuard(isLogPiece),
    position: createNullableGuard(isPosition),
    note: isString,
  },
  shipments: {
    ...METADATA_GUARDS,
    date: isCalendarDay,
    plate: isString,
    destination: isString,
    lines: createArrayGuard(
      createObjectGuard<ShipmentLine>({
        ...STACK_SUMMARY_GUARDS,
        stackId: isString,
        addedAt: isTimestamp,
      }),
    ),
  },
  tallies: {
    ...METADATA_GUARDS,
    compartmentId: isString,
    measuredAt: isTimestamp,
    classStepCm: createEnumGuard([2, 4]),
    rows: createArrayGuard(isTallyRow),
  },
  productionTargets: {
    ...METADATA_GUARDS,
    compartmentId: isString,
    sourceTallyId: isString,
    rows: createArrayGuard(isTallyRow),
    targetVolumeM3: isQuantity,
    excludedTreeCount: isQuantity,
  },
  fieldPoints: { ...METADATA_GUARDS, label: isString, note: isString, position: isPosition },
  photos: {
    ...METADATA_GUARDS,
    recordType: createEnumGuard(['stack', 'point']),
    recordId: isString,
    remoteUrl: createNullableGuard(isString),
    position: createNullableGuard(isPosition),
    takenAt: isTimestamp,
  },
};

function findInvalidField(collection: CollectionName, record: object): string | undefined {
  const guards: Record<string, Guard<unknown>> = RECORD_GUARDS[collection];
  return Object.keys(guards).find((field) => !guards[field]?.(Reflect.get(record, field)));
}

/** Checks the types that screens and reports rely on. Forms and rules check the input limits. */
export function isValidRecord<C extends CollectionName>(
  collection: C,
  record: unknown,
): record is RecordTypes[C] {
  return isObject(record) && findInvalidField(collection, record) === undefined;
}

export function assertValidRecord<C extends CollectionName>(
  collection: C,
  record: object,
): asserts record is RecordTypes[C] {
  const field = findInvalidField(collection, record);
  if (field) throw new Error(`Field "${field}" of the ${collection} record is invalid.`);
}
