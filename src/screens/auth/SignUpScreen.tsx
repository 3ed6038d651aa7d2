import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import type { AuthScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import { TextField } from '@/components/TextField';
import { signUpSchema } from '@/domain/accountSchemas';
import { useServiceForm } from '@/hooks/useServiceForm';
import { useServices } from '@/hooks/useServices';

import { AuthLayout } from './AuthLayout';
import { EmailField, PasswordField } from './CredentialFields';

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>): ReactElement {
  const { auth } = useServices();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const { form, serviceError } = useServiceForm({
    initialValues: { displayName: '', email: route.params.email, password: '' },
    schema: signUpSchema,
    submit: ({ displayName, email, password }) =>
      auth.signUp({ displayName: displayName.trim(), email: email.trim(), password }),
  });

  return (
    <AuthLayout title="Create an account" serviceError={serviceError}>
      <TextField
        {...getFieldProps(form, 'displayName')}
        label="Your name"
        icon="person-outline"
        placeholder="As your team knows you"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <EmailField
        {...getFieldProps(form, 'email')}
        ref={emailInput}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...getFieldProps(form, 'password')}
        ref={passwordInput}
        placeholder="At least 6 characters"
        autoComplete="new-password"
        onSubmitEditing={() => form.submitForm()}
      />
      <Button label="Create account" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button label="Back to sign in" variant="text" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
