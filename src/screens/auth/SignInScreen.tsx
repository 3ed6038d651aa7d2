import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import type { AuthScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import { SPACING } from '@/constants/theme';
import { signInSchema } from '@/domain/accountSchemas';
import { useServiceForm } from '@/hooks/useServiceForm';
import { useServices } from '@/hooks/useServices';

import { AuthLayout } from './AuthLayout';
import { EmailField, PasswordField } from './CredentialFields';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { auth } = useServices();
  const passwordInput = useRef<TextInput>(null);
  const { form, serviceError } = useServiceForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    submit: ({ email, password }) => auth.signIn({ email: email.trim(), password }),
  });
  const { email } = form.values;

  return (
    <AuthLayout title="Sign in" serviceError={serviceError}>
      <EmailField
        {...getFieldProps(form, 'email')}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...getFieldProps(form, 'password')}
        ref={passwordInput}
        autoComplete="current-password"
        onSubmitEditing={() => form.submitForm()}
      />
      <Button
        label="Forgot password?"
        variant="text"
        style={styles.resetButton}
        onPress={() => navigation.navigate('PasswordReset', { email })}
      />
      <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button
        label="Create an account"
        variant="secondary"
        onPress={() => navigation.navigate('SignUp', { email })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', margin: -SPACING.md, marginBottom: -SPACING.sm },
});
