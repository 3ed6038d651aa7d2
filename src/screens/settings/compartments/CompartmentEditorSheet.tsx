import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { TextField } from '@/components/TextField';
import { canEditRecord } from '@/domain/permissions';
import type { Compartment } from '@/domain/records';
import { useToast } from '@/hooks/useFeedback';
import { useTeamSession } from '@/hooks/useTeamSession';

import {
  createCompartmentSchema,
  KIND_LABELS,
  listCompartmentRecords,
  saveCompartment,
  type CompartmentValues,
} from './compartmentEditing';
import { DeleteCompartmentButton } from './DeleteCompartmentButton';

const KIND_OPTIONS = [
  { value: 'standing', label: KIND_LABELS.standing },
  { value: 'harvested', label: KIND_LABELS.harvested },
] as const;

const SHARED_CODE_HINT = 'A teammate added this code too, so it cannot be changed.';

interface CompartmentEditorSheetProps {
  /** Without it, the sheet adds a compartment. */
  compartment?: Compartment;
  onClose: () => void;
}

export function CompartmentEditorSheet({
  compartment,
  onClose,
}: CompartmentEditorSheetProps): ReactElement {
  const { records, user } = useTeamSession();
  const toast = useToast();
  const nameInput = useRef<TextInput>(null);
  const { code = '', name = '', kind = 'standing' } = compartment ?? {};
  const form = useFormik<CompartmentValues>({
    initialValues: { code, name, kind },
    validationSchema: createCompartmentSchema(records, compartment?.id),
    async onSubmit(values) {
      try {
        await saveCompartment(records, compartment, values);
        onClose();
        toast.showSuccess(`Saved compartment ${values.code.trim()}`);
      } catch (error) {
        toast.showError('The compartment was not saved.', error);
      }
    },
  });
  const isCodeShared =
    compartment !== undefined &&
    listCompartmentRecords(records, compartment).some((record) => !canEditRecord(record, user.id));

  return (
    <Sheet
      isVisible
      title={compartment ? `Compartment ${code}` : 'New compartment'}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <SheetBody>
        <TextField
          label="Code"
          placeholder="Such as 112"
          editable={!isCodeShared}
          hint={isCodeShared ? SHARED_CODE_HINT : undefined}
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => nameInput.current?.focus()}
          {...getFieldProps(form, 'code')}
        />
        <TextField
          ref={nameInput}
          label="Name"
          placeholder="Optional"
          enterKeyHint="done"
          {...getFieldProps(form, 'name')}
        />
        <SegmentedControl
          options={KIND_OPTIONS}
          value={form.values.kind}
          onChange={(value) => form.setFieldValue('kind', value)}
        />
        <AppText variant="secondary">Production is tracked for standing compartments.</AppText>
        {compartment && <DeleteCompartmentButton compartment={compartment} onDeleted={onClose} />}
      </SheetBody>
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}
