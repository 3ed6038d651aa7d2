import type { Membership, User } from '@/domain/team';
import { DENIED_MESSAGE, UNREACHABLE_MESSAGE } from '@/services/firebase/errorMessages';
import { ServiceError } from '@/services/serviceError';

import { MESSAGES } from '../../../functions/src/messages';
import type { MemoryServer } from './memoryServer';

/** One device's link to the in-memory server, with the checks that its requests share. */
export class MemoryConnection {
  constructor(
    readonly server: MemoryServer,
    private readonly isOnline: () => boolean,
    public user: User | null,
  ) {}

  requireOnline(): void {
    if (!this.isOnline()) throw new ServiceError('unreachable', UNREACHABLE_MESSAGE);
  }

  requireUser(): User {
    this.requireOnline();
    if (!this.user) throw new ServiceError('denied', MESSAGES.signedOut);
    return this.user;
  }

  requireUserId(userId: string): void {
    if (this.requireUser().id !== userId) throw new ServiceError('denied', DENIED_MESSAGE);
  }

  requireMember(teamId: string): Membership['role'] {
    const role = this.server.getRole(teamId, this.requireUser().id);
    if (!role) throw new ServiceError('denied', MESSAGES.notMember);
    return role;
  }

  requireOwner(teamId: string): void {
    if (this.requireMember(teamId) !== 'owner') throw new ServiceError('denied', MESSAGES.notOwner);
  }
}
