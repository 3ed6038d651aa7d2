import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';

import { getErrorMessage } from '@/domain/errors';

interface ServiceFormOptions<Values> {
  initialValues: Values;
  schema: Schema;
  submit: (values: Values) => Promise<void>;
}

/** A form whose submit calls a service. `serviceError` is the message of the last failed call. */
export function useServiceForm<Values extends FormikValues>({
  initialValues,
  schema,
  submit,
}: ServiceFormOptions<Values>): { form: FormikProps<Values>; serviceError: string | null } {
  const [serviceError, setServiceError] = useState<string | null>(null);
  const pendingCall = useRef<Promise<void> | null>(null);

  async function callService(values: Values): Promise<void> {
    setServiceError(null);
    await submit(values).catch((error: unknown) => setServiceError(getErrorMessage(error)));
    pendingCall.current = null;
  }

  const form = useFormik({
    initialValues,
    validationSchema: schema,
    // The keyboard's Go key still submits while the button is busy.
    onSubmit: (values) => (pendingCall.current ??= callService(values)),
  });
  return { form, serviceError };
}
