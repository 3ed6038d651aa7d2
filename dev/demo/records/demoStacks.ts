import type { LogPiece, ProductType, Stack, StackedProductType } from '@/domain/records';
import { calculateCylinderVolume, calculateStackedVolume, sumVolumes } from '@/domain/volume';

import { toCoordinates } from '../district/grid';
import { getRoadsidePoint } from '../district/roads';
import { WORKED_COMPARTMENTS, type WorkedCompartment } from '../district/workedCompartments';
import { pickInteger, pickItem } from '../noise';
import type { SeedContext } from '../seedTeam';
import { createMetadata, getCompartmentId, getDemoId } from './demoMetadata';

type Measurements = Pick<
  Stack,
  'lengthM' | 'widthM' | 'heightM' | 'm3PerSter' | 'pieces' | 'volumeSter' | 'volumeM3'
>;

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

function measureLogs(seed: number): Measurements {
  const lengthM = pickItem([3, 4, 4, 5], seed);
  const pieces = Array.from({ length: pickInteger([14, 38], seed, 1) }, (_, index): LogPiece => {
    const diameterCm =
      pickInteger([11, 24], seed, index, 2) + pickInteger([11, 24], seed, index, 3);
    return {
      lengthM,
      midDiameterCm: diameterCm,
      volumeM3: calculateCylinderVolume({ lengthM, diameterCm }),
    };
  });
  const volumeM3 = sumVolumes(pieces, (piece) => piece.volumeM3);
  return {
    lengthM: null,
    widthM: null,
    heightM: null,
    m3PerSter: null,
    pieces,
    volumeSter: null,
    volumeM3,
  };
}

function measureStackedWood(
  productType: StackedProductType,
  m3PerSter: number,
  seed: number,
): Measurements {
  const dimensions = {
    lengthM: pickInteger([35, 90], seed) / 10,
    widthM: BILLET_LENGTHS_M[productType],
    heightM: pickInteger([22, 36], seed, 1) / 20,
    m3PerSter,
  };
  return { ...dimensions, pieces: [], ...calculateStackedVolume(dimensions) };
}

function getMaterialType(productType: ProductType, seed: number): string {
  if (productType === 'firewood') return pickItem(['Split', 'With bark'], seed);
  return productType === 'mineProp' ? 'Debarked' : pickItem(['Debarked', 'With bark'], seed);
}

function createStack(context: SeedContext, compartment: WorkedCompartment, index: number): Stack {
  const {
    code,
    stackCount,
    stackingDaysAgo: [firstDaysAgo, lastDaysAgo],
  } = compartment;
  const seed = code * 100 + index;
  const number = `${compartment.stackPrefix}-${index + 1}`;
  const productType = PRODUCT_SEQUENCE[(code + index) % PRODUCT_SEQUENCE.length] ?? 'log';
  return {
    ...createMetadata(context, {
      id: getDemoId(`stack ${number}`),
      author: index % 3 === 1 ? 'member' : 'owner',
      daysAgo:
        Math.round(firstDaysAgo - ((firstDaysAgo - lastDaysAgo) * index) / (stackCount - 1)) +
        (stackCount - index) / 200,
    }),
    number,
    compartmentId: getCompartmentId(code),
    productType,
    species: pickItem(compartment.species, seed, 4),
    materialType: getMaterialType(productType, seed),
    qualityClass: pickItem(['I', 'II', 'II', 'III'], seed, 5),
    ...(productType === 'log'
      ? measureLogs(seed)
      : measureStackedWood(productType, context.m3PerSter[productType], seed)),
    position: {
      ...toCoordinates(getRoadsidePoint(code, (index + 0.5) / stackCount)),
      accuracyM: pickInteger([3, 9], seed, 6),
    },
    note: NOTES[number] ?? '',
  };
}

export function createDemoStacks(context: SeedContext): Stack[] {
  return WORKED_COMPARTMENTS.flatMap((compartment) =>
    Array.from({ length: compartment.stackCount }, (_, index) =>
      createStack(context, compartment, index),
    ),
  );
}
