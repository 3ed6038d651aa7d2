import type { Compartment } from '@/domain/records';

export interface WorkedCompartment extends Pick<Compartment, 'name' | 'kind'> {
  code: number;
  species: readonly [string, ...string[]];
  stackPrefix: string;
  stackCount: number;
  /** How many days ago the first and the last stack were recorded. */
  stackingDaysAgo: readonly [first: number, last: number];
}

/** The compartments in which the demo team works, oldest work first. */
// prettier-ignore
export const WORKED_COMPARTMENTS: readonly WorkedCompartment[] = [
  { code: 121, name: 'Gölcük', kind: 'harvested', species: ['Beech', 'Oak'], stackPrefix: 'E', stackCount: 5, stackingDaysAgo: [44, 33] },
  { code: 109, name: 'Kartal ridge', kind: 'harvested', species: ['Scots pine', 'Fir'], stackPrefix: 'D', stackCount: 7, stackingDaysAgo: [30, 19] },
  { code: 124, name: 'Sarıalan', kind: 'standing', species: ['Fir', 'Beech'], stackPrefix: 'F', stackCount: 5, stackingDaysAgo: [20, 12] },
  { code: 113, name: 'Karadere east', kind: 'standing', species: ['Fir', 'Scots pine'], stackPrefix: 'C', stackCount: 6, stackingDaysAgo: [13, 4] },
  { code: 118, name: 'Çamlık', kind: 'standing', species: ['Pine', 'Fir'], stackPrefix: 'B', stackCount: 4, stackingDaysAgo: [6, 1] },
  { code: 112, name: 'Karadere west', kind: 'standing', species: ['Black pine', 'Beech', 'Fir'], stackPrefix: 'A', stackCount: 12, stackingDaysAgo: [9, 0] },
  { code: 129, name: 'Soğuksu', kind: 'standing', species: ['Scots pine', 'Fir'], stackPrefix: 'G', stackCount: 0, stackingDaysAgo: [0, 0] },
  { code: 133, name: 'Yayla', kind: 'standing', species: ['Black pine'], stackPrefix: 'H', stackCount: 0, stackingDaysAgo: [0, 0] },
];
