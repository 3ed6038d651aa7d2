import type { ConversionFactors } from './records';

export interface User {
  id: string;
  email: string;
  displayName: string;
}

export interface Team {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  createdAt: number;
}

export interface Membership {
  teamId: string;
  userId: string;
  role: 'owner' | 'member';
  displayName: string;
  email: string;
  joinedAt: number;
}

/** Everything that the device needs to open a team offline. */
export interface TeamSnapshot {
  team: Team;
  members: Membership[];
  conversionFactors: ConversionFactors;
}
