import type { TeamSession } from '@/store/teamSession';

import { createRequiredContext } from './createRequiredContext';

export const [TeamSessionContext, useTeamSession] =
  createRequiredContext<TeamSession>('TeamSessionContext');
