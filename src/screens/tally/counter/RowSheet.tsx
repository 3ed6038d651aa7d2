import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { TextField } from '@/components/TextField';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { TallyRow } from '@/domain/records';
import {
  createRowForm,
  parseRowForm,
  ROW_FORM_SCHEMA,
  type RowValues,
} from '@/domain/tally/rowForm';
import { useToast } from '@/hooks/useFeedback';

import { formatRowName } from './counterStatus';

interface RowSheetProps {
  row: TallyRow;
  onSave: (values: RowValues) => Promise<void>;
  onClose: () => void;
}

/** Takes a typed count and an optional height for one species and class. */
export function RowSheet({ row, onSave, onClose }: RowSheetProps): ReactElement {
  const toast = useToast();
  const heightInput = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: createRowForm(row),
    validationSchema: ROW_FORM_SCHEMA,
    async onSubmit(values) {
      try {
        await onSave(parseRowForm(values));
        onClose();
      } catch (error) {
        toast.showError('Could not save the count.', error);
      }
    },
  });

  return (
    <Sheet title={formatRowName(row)} isVisible hasChanges={form.dirty} onClose={onClose}>
      <SheetBody>
        <View style={styles.fields}>
          <TextField
            {...getFieldProps(form, 'count')}
            label="Trees"
            isNumeric
            inputMode="numeric"
            autoFocus
            enterKeyHint="next"
            onSubmitEditing={() => heightInput.current?.focus()}
            style={styles.field}
          />
          <TextField
            {...getFieldProps(form, 'heightM')}
            ref={heightInput}
            label="Height"
            hint="Optional"
            unit="m"
            isNumeric
            enterKeyHint="done"
            onSubmitEditing={() => void form.submitForm()}
            style={styles.field}
          />
        </View>
      </SheetBody>
      <Button
        label="Save"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        style={styles.save}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
  save: { minHeight: TOUCH_TARGET.gloved },
});
