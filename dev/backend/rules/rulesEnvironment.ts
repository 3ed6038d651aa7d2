import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import firebase from 'firebase/compat/app';

import type { CollectionName } from '@/domain/records';

import { EMULATOR_LOOPBACK_HOST, EMULATOR_PORTS } from '../emulatorConfig';
import { createSampleRecord } from '../testing/sampleRecords';

/** A caller's name is also its user id. `outsider` is the owner of another team. */
export const MEMBERS = ['author', 'teammate', 'owner'] as const;
export const NON_MEMBERS = ['removedMember', 'outsider', 'signedOut'] as const;
export const CALLERS = [...MEMBERS, ...NON_MEMBERS];
type Caller = (typeof CALLERS)[number];

type Firestore = ReturnType<RulesTestContext['firestore']>;
type Document = Record<string, unknown>;

interface RulesEnvironment {
  teamId: string;
  getFirestore(caller: Caller): Firestore;
  /** Writes without rules, as a Cloud Function does. */
  seedDocument(documentPath: string, document: Document): Promise<void>;
  /** Returns a valid record and the path of its document, which does not exist yet. */
  createRecord(
    collection: CollectionName,
    createdBy: Caller,
  ): { path: string; record: Document & { id: string; updatedAt: number } };
  close(): Promise<void>;
}

export function getServerTimestamp(): firebase.firestore.FieldValue {
  return firebase.firestore.FieldValue.serverTimestamp();
}

/** Loads `firestore.rules` into a project that only the rule tests use, and seeds a new team. */
export async function createRulesEnvironment(): Promise<RulesEnvironment> {
  // The SDK logs a warning for each denied write.
  firebase.firestore.setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: 'demo-sterwood-rules',
    firestore: {
      host: EMULATOR_LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8'),
    },
  });
  const firestores = Object.fromEntries(
    CALLERS.map((caller) => {
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      return [caller, context.firestore()];
    }),
  ) as Record<Caller, Firestore>;

  function seedDocument(documentPath: string, document: Document): Promise<void> {
    return environment.withSecurityRulesDisabled((context) =>
      context.firestore().doc(documentPath).set(document),
    );
  }

  async function seedTeam(ownerId: Caller, memberIds: readonly Caller[]): Promise<string> {
    const teamId = randomUUID();
    await seedDocument(`teams/${teamId}`, { id: teamId, ownerId, inviteCode: 'ABCD2345' });
    for (const userId of memberIds) {
      const role = userId === ownerId ? 'owner' : 'member';
      await seedDocument(`memberships/${teamId}_${userId}`, { teamId, userId, role });
    }
    return teamId;
  }

  const teamId = await seedTeam('owner', MEMBERS);
  await seedTeam('outsider', ['outsider']);

  return {
    teamId,
    getFirestore: (caller) => firestores[caller],
    seedDocument,
    createRecord(collection, createdBy) {
      const record = {
        ...createSampleRecord(collection, createdBy),
        syncedAt: getServerTimestamp(),
      };
      return { path: `teams/${teamId}/${collection}/${record.id}`, record };
    },
    close: () => environment.cleanup(),
  };
}
