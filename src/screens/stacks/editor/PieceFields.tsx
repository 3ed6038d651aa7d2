import { useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { BoundForm } from '@/components/getFieldProps';
import { SpokenField } from '@/components/SpokenField';
import { SPACING } from '@/constants/theme';
import type { PieceValues } from '@/domain/stacks/stackFormValues';

import { LogDiagram } from './LogDiagram';

interface PieceFieldsProps {
  form: BoundForm<PieceValues>;
  diameterInput: RefObject<TextInput | null>;
  onSubmit: () => void;
}

export function PieceFields({ form, diameterInput, onSubmit }: PieceFieldsProps): ReactElement {
  const [focusedDimension, setFocusedDimension] = useState<keyof PieceValues | null>(null);
  const sharedProps = {
    form,
    blurOnSubmit: false,
    enterKeyHint: 'next',
    style: styles.column,
    onBlur: () => setFocusedDimension(null),
  } as const;
  return (
    <>
      <LogDiagram activeDimension={focusedDimension} />
      <View style={styles.row}>
        <SpokenField<PieceValues>
          {...sharedProps}
          name="pieceLengthM"
          label="Length"
          unit="m"
          input={{ kind: 'number', unit: 'm' }}
          onFocus={() => setFocusedDimension('pieceLengthM')}
          onSubmitEditing={() => diameterInput.current?.focus()}
        />
        <SpokenField<PieceValues>
          {...sharedProps}
          ref={diameterInput}
          name="pieceDiameterCm"
          label="Mid-diameter"
          unit="cm"
          input={{ kind: 'number', unit: 'cm' }}
          onFocus={() => setFocusedDimension('pieceDiameterCm')}
          onSubmitEditing={onSubmit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
