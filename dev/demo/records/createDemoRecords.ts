import type { Compartment } from '@/domain/records';

import { WORKED_COMPARTMENTS } from '../district/workedCompartments';
import type { SeedContext, SeedRecords } from '../seedTeam';
import { createDemoFieldPoints } from './demoFieldPoints';
import { createMetadata, getCompartmentId } from './demoMetadata';
import { createDemoShipments } from './demoShipments';
import { createDemoStacks } from './demoStacks';
import { createDemoTallies, createDemoTargets, VOLUME_PER_TREE_BY_CLASS } from './demoTallies';

function createDemoCompartments(context: SeedContext): Compartment[] {
  return WORKED_COMPARTMENTS.map(({ code, name, kind }) => ({
    ...createMetadata(context, { id: getCompartmentId(code), author: 'owner', daysAgo: 60 }),
    code: String(code),
    name,
    kind,
  }));
}

export function createDemoRecords(context: SeedContext): Required<Omit<SeedRecords, 'photos'>> {
  const stacks = createDemoStacks(context);
  const tallies = createDemoTallies(context);
  return {
    volumePerTreeByClass: VOLUME_PER_TREE_BY_CLASS,
    compartments: createDemoCompartments(context),
    stacks,
    shipments: createDemoShipments(context, stacks),
    tallies,
    productionTargets: createDemoTargets(tallies),
    fieldPoints: createDemoFieldPoints(context),
  };
}
