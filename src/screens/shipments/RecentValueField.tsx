import type { FormikProps } from 'formik';
import { type ReactElement, useMemo } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { getFieldProps } from '@/components/getFieldProps';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { listRecentValues, listSuggestions, type ShipmentFormValues } from '@/domain/shipmentForm';
import { useRecords } from '@/hooks/useRecords';

interface RecentValueFieldProps extends TextFieldProps {
  form: FormikProps<ShipmentFormValues>;
  name: 'plate' | 'destination';
}

/** A text field with the team's recent values for it underneath. */
export function RecentValueField({
  form,
  name,
  ...textFieldProps
}: RecentValueFieldProps): ReactElement {
  const shipments = useRecords('shipments');
  const recentValues = useMemo(() => listRecentValues(shipments, name), [shipments, name]);
  const fieldProps = getFieldProps(form, name);
  const suggestions = listSuggestions(recentValues, fieldProps.value);
  return (
    <>
      <TextField autoCorrect={false} {...textFieldProps} {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((value) => (
            <Chip
              key={value}
              icon="time-outline"
              label={value}
              accessibilityLabel={`Use ${value}`}
              onPress={() => fieldProps.onChangeText(value)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
