import { useFormik } from 'formik';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormBody } from '@/components/FormBody';
import { getFieldProps } from '@/components/getFieldProps';
import { PRODUCT_ICONS } from '@/components/productIcons';
import { TextField } from '@/components/TextField';
import { PRODUCT_LABELS } from '@/constants/products';
import { parseDecimal } from '@/domain/decimal';
import { createDecimalSchema } from '@/domain/fieldSchemas';
import { LIMITS } from '@/domain/limits';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useToast } from '@/hooks/useFeedback';
import { useTeamSession } from '@/hooks/useTeamSession';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';

import { formatFactor, mapStackedProducts, STACKED_PRODUCT_TYPES } from './stackedProducts';

const factorsSchema = object(
  mapStackedProducts(() => createDecimalSchema({ max: LIMITS.maxM3PerSter })),
);

interface ConversionFactorsFormProps {
  /** Shown under the fields. */
  children: ReactNode;
  onSaved: () => void;
}

export function ConversionFactorsForm({
  children,
  onSaved,
}: ConversionFactorsFormProps): ReactElement {
  const { records } = useTeamSession();
  const factors = useConversionFactors();
  const toast = useToast();
  const inputs = useRef<(TextInput | null)[]>([]);
  const form = useFormik({
    initialValues: mapStackedProducts((productType) =>
      formatFactor(factors.m3PerSter[productType]),
    ),
    validationSchema: factorsSchema,
    async onSubmit(values) {
      try {
        const m3PerSter = mapStackedProducts((type) => parseDecimal(values[type]) ?? Number.NaN);
        await records.updateRecord('conversionFactors', factors.id, { m3PerSter });
        toast.showSuccess('Conversion factors saved');
        allowLeaving();
        onSaved();
      } catch (error) {
        toast.showError('The factors were not saved.', error);
      }
    },
  });
  const allowLeaving = useUnsavedChangesPrompt(form.dirty);

  return (
    <FormBody footer={<Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />}>
      <Card>
        {STACKED_PRODUCT_TYPES.map((productType, index) => (
          <TextField
            key={productType}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            label={PRODUCT_LABELS[productType]}
            icon={PRODUCT_ICONS[productType]}
            unit="m³ per ster"
            isNumeric
            enterKeyHint={index < STACKED_PRODUCT_TYPES.length - 1 ? 'next' : 'done'}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            {...getFieldProps(form, productType)}
          />
        ))}
      </Card>
      {children}
    </FormBody>
  );
}
