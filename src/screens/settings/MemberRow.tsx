import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { COLORS, SPACING, TONES, TOUCH_TARGET } from '@/constants/theme';
import type { Membership } from '@/domain/team';
import { useTeam } from '@/hooks/useTeam';

import { Avatar } from './Avatar';
import { useMemberRemoval } from './useMemberRemoval';

interface MemberRowProps {
  member: Membership;
  isOnline: boolean;
}

export function MemberRow({ member, isOnline }: MemberRowProps): ReactElement {
  const { user, isOwner, getMemberName } = useTeam();
  const { isRemoving, removeMember } = useMemberRemoval(member.userId);
  const name = getMemberName(member.userId);
  const canRemove = isOwner && member.role !== 'owner';
  return (
    <View style={styles.row}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {member.userId === user.id ? `${name} (you)` : name}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {member.email}
        </AppText>
      </View>
      {member.role === 'owner' && <Tag label="Owner" tone="green" icon="key-outline" />}
      {isRemoving && <ActivityIndicator color={COLORS.primary} style={styles.spinner} />}
      {canRemove && !isRemoving && (
        <IconButton
          icon="person-remove-outline"
          label={`Remove ${name}`}
          color={TONES.red.foreground}
          isDisabled={!isOnline}
          onPress={removeMember}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  spinner: { width: TOUCH_TARGET.standard },
});
