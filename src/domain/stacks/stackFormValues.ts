import type { LogPiece, Position, ProductType, Stack } from '../records';

/** A log piece as typed. */
export interface PieceValues {
  pieceLengthM: string;
  pieceDiameterCm: string;
}

/** The editor's values. The inherited ones hold the piece that is not yet in `pieces`. */
export interface StackFormValues extends PieceValues {
  number: string;
  compartmentCode: string;
  productType: ProductType;
  lengthM: string;
  widthM: string;
  heightM: string;
  pieces: LogPiece[];
  position: Position | null;
  species: string;
  materialType: string;
  qualityClass: string;
  note: string;
}

export const EMPTY_STACK_VALUES: StackFormValues = {
  number: '',
  compartmentCode: '',
  productType: 'firewood',
  lengthM: '',
  widthM: '',
  heightM: '',
  pieces: [],
  pieceLengthM: '',
  pieceDiameterCm: '',
  position: null,
  species: '',
  materialType: '',
  qualityClass: '',
  note: '',
};

export function getStackFormValues(stack: Stack, compartmentCode: string): StackFormValues {
  return {
    number: stack.number,
    compartmentCode,
    productType: stack.productType,
    lengthM: String(stack.lengthM ?? ''),
    widthM: String(stack.widthM ?? ''),
    heightM: String(stack.heightM ?? ''),
    pieces: stack.pieces,
    pieceLengthM: String(stack.pieces.at(-1)?.lengthM ?? ''),
    pieceDiameterCm: '',
    position: stack.position,
    species: stack.species,
    materialType: stack.materialType,
    qualityClass: stack.qualityClass,
    note: stack.note,
  };
}

/** Keeps the description of `values`, and none of its measurements, position or note. */
export function getNextStackValues(values: StackFormValues, number: string): StackFormValues {
  const { compartmentCode, productType, species, materialType, qualityClass } = values;
  return {
    ...EMPTY_STACK_VALUES,
    number,
    compartmentCode,
    productType,
    species,
    materialType,
    qualityClass,
  };
}
