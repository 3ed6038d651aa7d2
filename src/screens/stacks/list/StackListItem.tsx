import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackRow } from '@/components/StackRow';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Tag } from '@/components/Tag';
import { SPACING } from '@/constants/theme';
import type { LocalRecord } from '@/domain/records';

interface StackListItemProps {
  stack: LocalRecord<'stacks'>;
  isDuplicate: boolean;
  isShipped: boolean;
}

export const StackListItem = memo(function StackListItem({
  stack,
  isDuplicate,
  isShipped,
}: StackListItemProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StackRow
      stack={stack}
      badge={<SyncBadge syncState={stack.syncState} />}
      onPress={() => navigation.navigate('StackDetail', { stackId: stack.id })}
    >
      {(isDuplicate || isShipped) && (
        <View style={styles.tags}>
          {isDuplicate && <Tag label="Duplicate number" tone="red" />}
          {isShipped && <Tag label="Shipped" tone="blue" />}
        </View>
      )}
    </StackRow>
  );
});

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
