import { randomUUID } from 'node:crypto';

import type { Compartment, RecordMetadata, Shipment, Stack } from '@/domain/records';
import { createShipmentLine } from '@/domain/shipments';

export const TEST_OWNER = {
  id: 'test-owner',
  email: 'owner@example.org',
  displayName: 'Test Owner',
};
export const TEST_MEMBER = {
  id: 'test-member',
  email: 'member@example.org',
  displayName: 'Test Member',
};

const CREATION_TIME = Date.UTC(2026, 4, 20, 12);

/** A record's author is `TEST_OWNER` unless `createdBy` is given. */
export function buildMetadata(): RecordMetadata {
  return {
    id: randomUUID(),
    createdBy: TEST_OWNER.id,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
    deleted: false,
  };
}

export function buildCompartment(fields: Partial<Compartment> = {}): Compartment {
  return { ...buildMetadata(), code: '112', name: '', kind: 'standing', ...fields };
}

/** The compartment of every built stack, unless `compartmentId` is given. */
export const TEST_COMPARTMENT = buildCompartment({ id: 'c0000000-0000-4000-8000-000000000112' });

/** Firewood of 2 × 1 × 1.5 m: 3.000 ster and 1.950 m³. */
export function buildStack(fields: Partial<Stack> = {}): Stack {
  return {
    ...buildMetadata(),
    number: 'A-1',
    compartmentId: TEST_COMPARTMENT.id,
    productType: 'firewood',
    species: 'Oak',
    materialType: 'With bark',
    qualityClass: 'II',
    lengthM: 2,
    widthM: 1,
    heightM: 1.5,
    m3PerSter: 0.65,
    pieces: [],
    volumeSter: 3,
    volumeM3: 1.95,
    position: null,
    note: '',
    ...fields,
  };
}

/** One log of 4 m × 30 cm: 0.283 m³. */
export function buildLogStack(fields: Partial<Stack> = {}): Stack {
  return buildStack({
    productType: 'log',
    lengthM: null,
    widthM: null,
    heightM: null,
    m3PerSter: null,
    pieces: [{ lengthM: 4, midDiameterCm: 30, volumeM3: 0.283 }],
    volumeSter: null,
    volumeM3: 0.283,
    ...fields,
  });
}

export function buildShipment(stacks: Stack[], fields: Partial<Shipment> = {}): Shipment {
  return {
    ...buildMetadata(),
    date: '2026-05-20',
    plate: '14 AB 123',
    destination: 'Sawmill',
    lines: stacks.map((stack) => createShipmentLine(stack, CREATION_TIME)),
    ...fields,
  };
}
