import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { TextField } from '@/components/TextField';
import { createTextSchema } from '@/domain/fieldSchemas';
import { LIMITS } from '@/domain/limits';

const RENAME_SCHEMA = object({
  name: createTextSchema(LIMITS.maxNameLength).required('Enter a name'),
});

interface RenameLayerSheetProps {
  currentName: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function RenameLayerSheet(props: RenameLayerSheetProps): ReactElement {
  const formik = useFormik({
    initialValues: { name: props.currentName },
    validationSchema: RENAME_SCHEMA,
    onSubmit({ name }) {
      props.onRename(name.trim());
      props.onClose();
    },
  });
  return (
    <Sheet isVisible title="Rename layer" hasChanges={formik.dirty} onClose={props.onClose}>
      <SheetBody>
        <TextField
          {...getFieldProps(formik, 'name')}
          label="Layer name"
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={formik.submitForm}
        />
      </SheetBody>
      <Button label="Save" onPress={formik.submitForm} />
    </Sheet>
  );
}
