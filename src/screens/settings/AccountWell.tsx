import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeaderWell } from '@/components/HeaderWell';
import { Tag } from '@/components/Tag';
import { COLORS } from '@/constants/theme';
import { useTeam } from '@/hooks/useTeam';

import { Avatar } from './Avatar';

export function AccountWell(): ReactElement {
  const { user, isOwner } = useTeam();
  const name = user.displayName || user.email;
  return (
    <HeaderWell>
      <Avatar name={name} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={COLORS.onPrimary} numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="secondary" color={COLORS.onPrimarySecondary} numberOfLines={1}>
          {user.email}
        </AppText>
      </View>
      {isOwner && <Tag label="Owner" tone="green" icon="key-outline" />}
    </HeaderWell>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 } });
