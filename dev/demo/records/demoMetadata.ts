import type { RecordMetadata } from '@/domain/records';

import { pickInteger } from '../noise';
import type { SeedContext } from '../seedTeam';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns a UUID that depends only on `key`, so that seeding twice creates no duplicates. */
export function getDemoId(key: string): string {
  const seeds = [...key].map((character) => character.charCodeAt(0));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, index: number) =>
    pickInteger([0, 15], ...seeds, index).toString(16),
  );
}

export function getCompartmentId(code: number): string {
  return getDemoId(`compartment ${code}`);
}

export function createMetadata(
  context: SeedContext,
  { id, author, daysAgo }: { id: string; author: 'owner' | 'member'; daysAgo: number },
): RecordMetadata {
  const createdAt = Math.round(context.now - daysAgo * MS_PER_DAY);
  const createdBy = author === 'owner' ? context.ownerId : context.memberId;
  return { id, createdBy, createdAt, updatedAt: createdAt, deleted: false };
}
