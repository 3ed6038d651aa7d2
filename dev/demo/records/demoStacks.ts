import type { ProductType, Stack, StackedProductType } from '@/domain/records';
import { EMPTY_STACK_VALUES, type StackFormValues } from '@/domain/stacks/stackFormValues';
import { createStackFields, measureStack, parsePiece } from '@/domain/stacks/stackMeasurement';

import { toCoordinates } from '../district/grid';
import { getRoadsidePoint } from '../district/roads';
import { WORKED_COMPARTMENTS, type WorkedCompartment } from '../district/workedCompartments';
import { pickInteger, pickItem } from '../noise';
import type { SeedContext } from '../seedTeam';
import { createMetadata, getCompartmentId, getDemoId } from './demoMetadata';

const STACK_INTERVAL_DAYS = 0.005;

const PRODUCT_SEQUENCE: readonly ProductType[] = [
  'log',
  'pulpwood',
  'log',
  'firewood',
  'mineProp',
  'log',
  'firewood',
  'industrialOther',
];

/** A stack is as wide as its billets are long. */
const BILLET_LENGTHS_M: Record<StackedProductType, number> = {
  firewood: 1,
  pulpwood: 1.25,
  mineProp: 2.5,
  industrialOther: 2,
};

const NOTES: Record<string, string> = {
  'A-12': 'Upper side of the road, behind the culvert.',
  'A-9': 'Blue stain on three logs. Ship first.',
  'B-2': 'The landing is soft after rain. Load from the road.',
  'C-4': 'Reserved for the village cooperative.',
};

function generateLogPieces(seed: number): Partial<StackFormValues> {
  const pieceLengthM = String(pickItem([3, 4, 4, 5], seed));
  const pieces = Array.from({ length: pickInteger([14, 38], seed, 1) }, (_, index) => {
    const diameterCm =
      pickInteger([11, 24], seed, index, 2) + pickInteger([11, 24], seed, index, 3);
    return parsePiece({ pieceLengthM, pieceDiameterCm: String(diameterCm) });
  });
  return { pieces: pieces.filter((piece) => piece !== null) };
}

function generateDimensions(
  productType: StackedProductType,
  seed: number,
): Partial<StackFormValues> {
  return {
    lengthM: String(pickInteger([35, 90], seed) / 10),
    widthM: String(BILLET_LENGTHS_M[productType]),
    heightM: String(pickInteger([22, 36], seed, 1) / 20),
  };
}

function getMaterialType(productType: ProductType, seed: number): string {
  if (productType === 'firewood') return pickItem(['Split', 'With bark'], seed);
  return productType === 'mineProp' ? 'Debarked' : pickItem(['Debarked', 'With bark'], seed);
}

/** Returns what a forester would have entered in the Stack Editor. */
function generateFormValues(compartment: WorkedCompartment, index: number): StackFormValues {
  const { code, stackCount } = compartment;
  const seed = code * 100 + index;
  const number = `${compartment.stackPrefix}-${index + 1}`;
  const productType = PRODUCT_SEQUENCE[(code + index) % PRODUCT_SEQUENCE.length] ?? 'log';
  return {
    ...EMPTY_STACK_VALUES,
    ...(productType === 'log' ? generateLogPieces(seed) : generateDimensions(productType, seed)),
    number,
    productType,
    species: pickItem(compartment.species, seed, 4),
    materialType: getMaterialType(productType, seed),
    qualityClass: pickItem(['I', 'II', 'II', 'III'], seed, 5),
    position: {
      ...toCoordinates(getRoadsidePoint(code, (index + 0.5) / stackCount)),
      accuracyM: pickInteger([3, 9], seed, 6),
    },
    note: NOTES[number] ?? '',
  };
}

/** Spreads a compartment's stacks over its days of work. Stacks of one day are minutes apart. */
function calculateDaysAgo(
  { stackCount, stackingDaysAgo }: WorkedCompartment,
  index: number,
): number {
  const [firstDaysAgo, lastDaysAgo] = stackingDaysAgo;
  const daysSinceFirst = ((firstDaysAgo - lastDaysAgo) * index) / (stackCount - 1);
  return Math.round(firstDaysAgo - daysSinceFirst) + (stackCount - index) * STACK_INTERVAL_DAYS;
}

function createStack(context: SeedContext, compartment: WorkedCompartment, index: number): Stack {
  const values = generateFormValues(compartment, index);
  const measurement = measureStack(values, context.m3PerSter);
  if (!measurement) throw new Error(`Demo stack ${values.number} has an invalid dimension.`);
  return {
    ...createMetadata(context, {
      id: getDemoId(`stack ${values.number}`),
      author: index % 3 === 1 ? 'member' : 'owner',
      daysAgo: calculateDaysAgo(compartment, index),
    }),
    ...createStackFields(values, measurement, getCompartmentId(compartment.code)),
  };
}

export function createDemoStacks(context: SeedContext): Stack[] {
  return WORKED_COMPARTMENTS.flatMap((compartment) =>
    Array.from({ length: compartment.stackCount }, (_, index) =>
      createStack(context, compartment, index),
    ),
  );
}
