import { mixed, object, type AnyObjectSchema } from 'yup';

import { createDecimalSchema, createTextSchema, type DecimalRange } from '../fieldSchemas';
import { formatNumber } from '../format';
import { LIMITS } from '../limits';
import type { LogPiece } from '../records';
import type { StackFormValues } from './stackFormValues';

export const DIMENSION_RANGES = {
  lengthM: { max: LIMITS.maxLengthM, unit: 'm' },
  widthM: { max: LIMITS.maxWidthM, unit: 'm' },
  heightM: { max: LIMITS.maxHeightM, unit: 'm' },
  pieceLengthM: { max: LIMITS.maxLengthM, unit: 'm' },
  pieceDiameterCm: { min: LIMITS.minDiameterCm, max: LIMITS.maxDiameterCm, unit: 'cm' },
} as const satisfies Record<string, DecimalRange>;

export const PIECE_LIMIT_MESSAGE = `A stack holds at most ${formatNumber(LIMITS.maxPiecesPerStack)} pieces. Save this one and start another.`;

export const pieceSchema = object({
  pieceLengthM: createDecimalSchema(DIMENSION_RANGES.pieceLengthM),
  pieceDiameterCm: createDecimalSchema(DIMENSION_RANGES.pieceDiameterCm),
});

const stackedSchema = object({
  lengthM: createDecimalSchema(DIMENSION_RANGES.lengthM),
  widthM: createDecimalSchema(DIMENSION_RANGES.widthM),
  heightM: createDecimalSchema(DIMENSION_RANGES.heightM),
});

/** The typed piece is saved with the stack, so it counts towards the limit. */
const logSchemaWithTypedPiece = pieceSchema.shape({
  pieces: mixed<LogPiece[]>().test({
    message: PIECE_LIMIT_MESSAGE,
    test: (pieces = []) => pieces.length < LIMITS.maxPiecesPerStack,
  }),
});

function getDimensionSchema(values: StackFormValues): AnyObjectSchema {
  if (values.productType !== 'log') return stackedSchema;
  const needsTypedPiece = values.pieces.length === 0 || values.pieceDiameterCm.trim() !== '';
  return needsTypedPiece ? logSchemaWithTypedPiece : object();
}

/** Returns the schema for `values`, whose product type decides which dimensions are required. */
export function getStackSchema(values: StackFormValues, isNumberTaken: boolean): AnyObjectSchema {
  return getDimensionSchema(values).shape({
    number: createTextSchema(LIMITS.maxCodeLength)
      .required('Required')
      .test({
        // A function, because yup would interpolate `${...}` in a message with user text.
        message: () =>
          `Duplicate number: ${values.number.trim()} is already in compartment ${values.compartmentCode}`,
        test: () => !isNumberTaken,
      }),
    compartmentCode: createTextSchema(LIMITS.maxCodeLength).required('Required'),
    note: createTextSchema(LIMITS.maxNoteLength),
  });
}
