import { parseDecimal } from '../decimal';
import { getDecimalError } from '../fieldSchemas';
import type { ConversionFactors, LogPiece, RecordFields, Stack } from '../records';
import { calculateCylinderVolume, calculateStackedVolume, sumVolumes } from '../volume';
import type { PieceValues, StackFormValues } from './stackFormValues';
import { DIMENSION_RANGES } from './stackSchema';

export type StackMeasurement = Pick<
  Stack,
  'lengthM' | 'widthM' | 'heightM' | 'm3PerSter' | 'pieces' | 'volumeSter' | 'volumeM3'
>;

type FactorsByProduct = ConversionFactors['m3PerSter'];

function parseDimension(text: string, name: keyof typeof DIMENSION_RANGES): number | null {
  return getDecimalError(text, DIMENSION_RANGES[name]) === undefined ? parseDecimal(text) : null;
}

/** Returns `null` unless both values are within their limits. */
export function parsePiece(values: PieceValues): LogPiece | null {
  const lengthM = parseDimension(values.pieceLengthM, 'pieceLengthM');
  const diameterCm = parseDimension(values.pieceDiameterCm, 'pieceDiameterCm');
  if (lengthM === null || diameterCm === null) return null;
  const volumeM3 = calculateCylinderVolume({ lengthM, diameterCm });
  return { lengthM, midDiameterCm: diameterCm, volumeM3 };
}

/** Returns the team's factors, except that `savedStack`'s product keeps the factor it was saved with. */
export function getApplicableFactors(
  teamFactors: FactorsByProduct,
  savedStack: Stack | undefined,
): FactorsByProduct {
  if (!savedStack || savedStack.m3PerSter === null) return teamFactors;
  return { ...teamFactors, [savedStack.productType]: savedStack.m3PerSter };
}

function measureLogs(values: StackFormValues): StackMeasurement | null {
  const typedPiece = parsePiece(values);
  const pieces = typedPiece ? [...values.pieces, typedPiece] : values.pieces;
  if (pieces.length === 0) return null;
  return {
    lengthM: null,
    widthM: null,
    heightM: null,
    m3PerSter: null,
    pieces,
    volumeSter: null,
    volumeM3: sumVolumes(pieces, ({ volumeM3 }) => volumeM3),
  };
}

function measureStacked(values: StackFormValues, m3PerSter: number): StackMeasurement | null {
  const lengthM = parseDimension(values.lengthM, 'lengthM');
  const widthM = parseDimension(values.widthM, 'widthM');
  const heightM = parseDimension(values.heightM, 'heightM');
  if (lengthM === null || widthM === null || heightM === null) return null;
  const dimensions = { lengthM, widthM, heightM, m3PerSter };
  return { ...dimensions, pieces: [], ...calculateStackedVolume(dimensions) };
}

/** Returns `null` while a dimension is missing or invalid. */
export function measureStack(
  values: StackFormValues,
  factors: FactorsByProduct,
): StackMeasurement | null {
  const { productType } = values;
  return productType === 'log' ? measureLogs(values) : measureStacked(values, factors[productType]);
}

export function createStackFields(
  values: StackFormValues,
  measurement: StackMeasurement,
  compartmentId: string,
): RecordFields<'stacks'> {
  return {
    ...measurement,
    compartmentId,
    number: values.number.trim(),
    productType: values.productType,
    species: values.species,
    materialType: values.materialType,
    qualityClass: values.qualityClass,
    position: values.position,
    note: values.note.trim(),
  };
}
