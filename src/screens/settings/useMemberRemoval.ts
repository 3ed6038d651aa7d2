import { useState } from 'react';

import { useAccountStore } from '@/hooks/useAccountStore';
import { useConfirm, useToast } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTeam } from '@/hooks/useTeam';

interface MemberRemoval {
  isRemoving: boolean;
  /** Asks for confirmation first. */
  removeMember(): Promise<void>;
}

export function useMemberRemoval(userId: string): MemberRemoval {
  const { teamApi } = useServices();
  const account = useAccountStore();
  const { team, getMemberName } = useTeam();
  const confirm = useConfirm();
  const toast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);
  const name = getMemberName(userId);

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message:
        'Their synced records stay with the team, but changes still on their phone will not arrive. The invite code is replaced, so that they cannot rejoin with it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsRemoving(true);
    try {
      await account.saveTeamSnapshot(await teamApi.removeMember(team.id, userId));
      toast.showSuccess(`Removed ${name}. The team has a new invite code.`);
    } catch (error) {
      toast.showError(`Could not remove ${name}.`, error);
    } finally {
      setIsRemoving(false);
    }
  }

  return { isRemoving, removeMember };
}
