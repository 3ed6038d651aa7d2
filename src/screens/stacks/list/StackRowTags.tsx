import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/Tag';
import { SPACING } from '@/constants/theme';

interface StackRowTagsProps {
  isDuplicate: boolean;
  isShipped: boolean;
}

export function StackRowTags({ isDuplicate, isShipped }: StackRowTagsProps): ReactElement | null {
  if (!isDuplicate && !isShipped) return null;
  return (
    <View style={styles.tags}>
      {isDuplicate && <Tag label="Duplicate number" tone="red" />}
      {isShipped && <Tag label="Shipped" tone="blue" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
