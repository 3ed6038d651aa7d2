import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { object } from 'yup';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { FormBody } from '@/components/FormBody';
import { MiniMap } from '@/components/map/MiniMap';
import { PositionField } from '@/components/map/PositionField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SpokenField } from '@/components/SpokenField';
import { createTextSchema } from '@/domain/fieldSchemas';
import { LIMITS } from '@/domain/limits';
import type { FieldPoint, RecordFields } from '@/domain/records';
import { useToast } from '@/hooks/useFeedback';
import { useTeam } from '@/hooks/useTeam';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';

type FieldPointValues = RecordFields<'fieldPoints'>;

const COMMON_LABELS = ['Windthrow', 'Road damage', 'Landing', 'Bark beetle', 'Boundary marker'];

const FIELD_POINT_SCHEMA = object({
  label: createTextSchema(LIMITS.maxNameLength).required('Enter a label'),
  note: createTextSchema(LIMITS.maxNoteLength),
});

interface FieldPointFormProps {
  title: string;
  /** Shown above the Save button. */
  hint?: string;
  initialValues: FieldPointValues;
  savePoint: (fields: FieldPointValues) => Promise<FieldPoint>;
  /** May close the screen without the "Discard changes?" prompt. */
  onSaved: (point: FieldPoint) => void;
}

export function FieldPointForm(props: FieldPointFormProps): ReactElement {
  const { title, hint, initialValues, savePoint, onSaved } = props;
  const navigation = useNavigation();
  const { team } = useTeam();
  const toast = useToast();
  const noteInput = useRef<TextInput>(null);

  const form = useFormik({
    initialValues,
    validationSchema: FIELD_POINT_SCHEMA,
    async onSubmit({ label, note, position }) {
      try {
        const point = await savePoint({ label: label.trim(), note: note.trim(), position });
        allowLeaving();
        onSaved(point);
      } catch (error) {
        toast.showError('Could not save the field point.', error);
      }
    },
  });
  const allowLeaving = useUnsavedChangesPrompt(form.dirty);
  const { label, position } = form.values;

  return (
    <Screen>
      <ScreenHeader overline={team.name} title={title} onBack={navigation.goBack} />
      <FormBody
        footer={
          <>
            {hint !== undefined && (
              <AppText variant="secondary" style={styles.hint}>
                {hint}
              </AppText>
            )}
            <Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />
          </>
        }
      >
        <Card>
          <SpokenField
            form={form}
            name="label"
            input={{ kind: 'dictation' }}
            label="Label"
            placeholder="What is here?"
            enterKeyHint="next"
            onSubmitEditing={() => noteInput.current?.focus()}
          />
          <ChipRow>
            {COMMON_LABELS.map((commonLabel) => (
              <Chip
                key={commonLabel}
                label={commonLabel}
                isSelected={commonLabel === label}
                onPress={() => form.setFieldValue('label', commonLabel)}
              />
            ))}
          </ChipRow>
          <SpokenField
            form={form}
            name="note"
            input={{ kind: 'dictation' }}
            ref={noteInput}
            label="Note"
            placeholder="What should your team know?"
            multiline
          />
        </Card>
        <PositionField
          isRequired
          position={position}
          onChange={(nextPosition) => form.setFieldValue('position', nextPosition)}
        />
        <MiniMap position={position} />
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
