import type { FormikProps } from 'formik';

export type BoundForm<Values> = Pick<
  FormikProps<Values>,
  'getFieldMeta' | 'setFieldValue' | 'setFieldTouched'
>;

export type TextKey<Values> = {
  [Key in keyof Values]: Values[Key] extends string ? Key : never;
}[keyof Values] &
  string;

interface BoundFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Binds a `TextField` to a Formik value. An error shows after a submit, or when the user leaves
 * the field with text in it: leaving an empty field for later is not a mistake.
 */
export function getFieldProps<Values>(
  form: BoundForm<Values>,
  name: TextKey<Values>,
): BoundFieldProps {
  const { value, error, touched } = form.getFieldMeta<string>(name);
  return {
    value,
    error: touched ? error : undefined,
    onChangeText: (text) => void form.setFieldValue(name, text),
    onBlur: () => {
      if (value !== '') void form.setFieldTouched(name);
    },
  };
}
