import type { LocalRecord, RecordFields } from '@/domain/records';
import type { TeamSnapshot, User } from '@/domain/team';
import type { Clock } from '@/services/clock';
import { openTeamSession, type TeamSession } from '@/store/teamSession';
import { SAMPLE_FIELDS } from '@dev/backend/testing/sampleRecords';

import { createTestServices, type TestServices } from './createTestServices';

export interface SyncDeviceOptions {
  user: User;
  snapshot: TeamSnapshot;
  clock: Clock;
  connectBackend: Parameters<typeof createTestServices>[0];
  storage?: TestServices['storage'];
}

/** A phone with no UI: the real store and sync code on in-memory storage. It starts offline. */
export class SyncDevice {
  readonly services: TestServices;
  /** Every snapshot that a session reported. */
  readonly snapshots: TeamSnapshot[] = [];
  private openSession?: TeamSession;

  constructor(private readonly options: SyncDeviceOptions) {
    const services = createTestServices(options.connectBackend);
    const { clock, storage = services.storage } = options;
    this.services = { ...services, clock, storage };
    this.setOnline(false);
  }

  get session(): TeamSession {
    if (!this.openSession) throw new Error('The device has no session: call start() first');
    return this.openSession;
  }

  /** Opens the team from storage. Like the app, it does not wait for the previous session. */
  async start(): Promise<void> {
    void this.openSession?.close();
    this.openSession = await openTeamSession({
      services: this.services,
      user: this.options.user,
      snapshot: this.options.snapshot,
      onSnapshot: (snapshot) => this.snapshots.push(snapshot),
    });
  }

  setOnline(isOnline: boolean): void {
    this.services.connectivity.setOnline(isOnline);
  }

  /** Goes online and resolves after a complete cycle. */
  syncOnline(): Promise<void> {
    this.setOnline(true);
    return this.session.sync.syncNow();
  }

  createStack(fields: Partial<RecordFields<'stacks'>> = {}): Promise<LocalRecord<'stacks'>> {
    return this.session.records.createRecord('stacks', { ...SAMPLE_FIELDS.stacks, ...fields });
  }

  editNote(stackId: string, note: string): Promise<LocalRecord<'stacks'>> {
    return this.session.records.updateRecord('stacks', stackId, { note });
  }

  deleteStack(stackId: string): Promise<void> {
    return this.session.records.deleteRecord('stacks', stackId);
  }

  /** Returns a deleted stack too. */
  getStack(stackId: string): LocalRecord<'stacks'> | undefined {
    return this.session.records.state.getState().stacks.get(stackId);
  }

  listStacks(): readonly LocalRecord<'stacks'>[] {
    return this.session.records.state.getState().stacks.listActive();
  }
}
