import { useState, type ReactElement } from 'react';

import type { AuthScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import { Notice } from '@/components/Notice';
import { COLORS } from '@/constants/theme';
import { passwordResetSchema } from '@/domain/accountSchemas';
import { useServiceForm } from '@/hooks/useServiceForm';
import { useServices } from '@/hooks/useServices';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './CredentialFields';

export function PasswordResetScreen({
  navigation,
  route,
}: AuthScreenProps<'PasswordReset'>): ReactElement {
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { form, serviceError } = useServiceForm({
    initialValues: { email: route.params.email },
    schema: passwordResetSchema,
    async submit({ email }) {
      setRecipient(null);
      await auth.sendPasswordReset(email.trim());
      setRecipient(email.trim());
    },
  });

  return (
    <AuthLayout title="Reset your password" serviceError={serviceError}>
      {recipient === null ? (
        <AppText color={COLORS.textSecondary}>
          We will e-mail you a link to choose a new one.
        </AppText>
      ) : (
        <Notice
          tone="green"
          icon="mail-open-outline"
          title="Check your e-mail"
          message={`If ${recipient} has an account, the link is on its way.`}
        />
      )}
      <EmailField
        {...getFieldProps(form, 'email')}
        enterKeyHint="send"
        onSubmitEditing={() => form.submitForm()}
      />
      <Button label="Send the link" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button label="Back to sign in" variant="text" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
