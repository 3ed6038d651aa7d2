import type { ReactElement } from 'react';

import { getFieldProps, type BoundForm, type TextKey } from '@/components/getFieldProps';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { VoiceButton } from '@/components/voice/VoiceButton';
import type { SpokenInput } from '@/domain/speech/spokenInput';

interface SpokenFieldProps<Values> extends TextFieldProps {
  form: BoundForm<Values>;
  name: TextKey<Values>;
  input: SpokenInput;
}

/** A form field with a microphone button. A spoken value is validated like a typed one. */
export function SpokenField<Values>({
  form,
  name,
  input,
  onBlur,
  ...textFieldProps
}: SpokenFieldProps<Values>): ReactElement {
  const fieldProps = getFieldProps(form, name);

  function enterSpokenText(text: string): void {
    const isAppended = input.kind === 'dictation' && fieldProps.value !== '';
    fieldProps.onChangeText(isAppended ? `${fieldProps.value} ${text}` : text);
    void form.setFieldTouched(name, true, false);
  }

  return (
    <TextField
      isNumeric={input.kind === 'number'}
      {...fieldProps}
      {...textFieldProps}
      onBlur={(event) => {
        fieldProps.onBlur();
        onBlur?.(event);
      }}
      accessory={
        <VoiceButton fieldLabel={textFieldProps.label} input={input} onValue={enterSpokenText} />
      }
    />
  );
}
