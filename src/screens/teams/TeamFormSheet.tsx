import type { ReactElement } from 'react';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { TextField } from '@/components/TextField';
import { inviteCodeSchema, teamNameSchema } from '@/domain/accountSchemas';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useServiceForm } from '@/hooks/useServiceForm';

const FORMS = {
  createTeam: {
    title: 'Create a team',
    submitLabel: 'Create team',
    schema: object({ text: teamNameSchema }),
    field: {
      label: 'Team name',
      hint: 'Your district, department or business.',
      autoCapitalize: 'words',
    },
  },
  joinTeam: {
    title: 'Join a team',
    submitLabel: 'Join team',
    schema: object({ text: inviteCodeSchema }),
    field: {
      label: 'Invite code',
      hint: 'Any member finds it in Settings.',
      autoCapitalize: 'characters',
    },
  },
} as const;

export type TeamAction = keyof typeof FORMS;

interface TeamFormSheetProps {
  action: TeamAction;
  onClose: () => void;
}

export function TeamFormSheet({ action, onClose }: TeamFormSheetProps): ReactElement {
  const account = useAccountStore();
  const { title, submitLabel, schema, field } = FORMS[action];
  const { form, serviceError } = useServiceForm({
    initialValues: { text: '' },
    schema,
    submit: ({ text }) => account[action](text.trim()),
  });
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <SheetBody>
        {serviceError !== null && <Notice tone="red" message={serviceError} />}
        <TextField
          {...field}
          {...getFieldProps(form, 'text')}
          autoFocus
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => form.submitForm()}
        />
      </SheetBody>
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}
