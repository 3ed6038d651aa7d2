import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SpokenField } from '@/components/SpokenField';
import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { StackDiagram, type StackDimension } from './StackDiagram';
import type { StackForm } from './useStackForm';

const FIELDS = [
  { name: 'lengthM', label: 'Length', flex: 1.18 },
  { name: 'widthM', label: 'Width', flex: 1 },
  { name: 'heightM', label: 'Height', flex: 1 },
] as const;

export function DimensionsCard({ form }: { form: StackForm }): ReactElement {
  const [focusedDimension, setFocusedDimension] = useState<StackDimension | null>(null);
  const inputs = useRef<(TextInput | null)[]>([]);
  // With large text, three fields side by side would cut off their digits.
  const isRow = !useHasLargeText();

  return (
    <Card title="Dimensions" accessory={<AppText variant="secondary">in metres</AppText>}>
      <StackDiagram activeDimension={focusedDimension} />
      <View style={[styles.fields, isRow && styles.row]}>
        {FIELDS.map(({ name, label, flex }, index) => {
          const isLast = index === FIELDS.length - 1;
          return (
            <SpokenField
              key={name}
              ref={(input) => {
                inputs.current[index] = input;
              }}
              form={form}
              name={name}
              label={label}
              input={{ kind: 'number', unit: 'm' }}
              enterKeyHint={isLast ? 'done' : 'next'}
              blurOnSubmit={isLast}
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              onFocus={() => setFocusedDimension(name)}
              onBlur={() => setFocusedDimension(null)}
              style={isRow && { flex }}
              boxStyle={styles.box}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
  row: { flexDirection: 'row' },
  box: { paddingLeft: SPACING.sm },
});
