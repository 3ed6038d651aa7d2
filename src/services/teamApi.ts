import type { TeamSnapshot } from '@/domain/team';

export interface TeamApi {
  listTeams(userId: string): Promise<TeamSnapshot[]>;
  /** Returns `null` if `userId` is not a member of the team. */
  getTeam(teamId: string, userId: string): Promise<TeamSnapshot | null>;
  createTeam(name: string): Promise<TeamSnapshot>;
  joinTeam(inviteCode: string): Promise<TeamSnapshot>;
  /** Also replaces the team's invite code. */
  removeMember(teamId: string, userId: string): Promise<TeamSnapshot>;
}
