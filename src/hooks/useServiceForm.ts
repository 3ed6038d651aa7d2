import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useState } from 'react';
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
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values) {
      setServiceError(null);
      await submit(values).catch((error: unknown) => setServiceError(getErrorMessage(error)));
    },
  });
  return { form, serviceError };
}
