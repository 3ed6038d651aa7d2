import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FIELD_HEIGHT } from '@/components/FieldFrame';
import { Figure } from '@/components/Figure';
import { FormBody } from '@/components/FormBody';
import { getFieldProps } from '@/components/getFieldProps';
import { Tag } from '@/components/Tag';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import {
  ALL_DIAMETER_CLASSES_CM,
  applyTreeVolumeForm,
  createTreeVolumeForm,
  validateTreeVolumeForm,
} from '@/domain/tally/treeVolumeForm';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useToast } from '@/hooks/useFeedback';
import { useTeamSession } from '@/hooks/useTeamSession';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';

import { useCountedClasses } from './useCountedClasses';

/** Larger classes are listed only if they are in use, or on request. */
const COMMON_MAX_CLASS_CM = 80;

export function TreeVolumeEditor({ focusedClassCm }: { focusedClassCm?: number }): ReactElement {
  const navigation = useNavigation();
  const { records } = useTeamSession();
  const factors = useConversionFactors();
  const countedClassesCm = useCountedClasses();
  const toast = useToast();
  const [inputsByClass] = useState(() => new Map<number, TextInput | null>());
  const [initialValues] = useState(() => createTreeVolumeForm(factors.volumePerTreeByClass));
  const [maxClassCm, setMaxClassCm] = useState(() =>
    Math.max(
      COMMON_MAX_CLASS_CM,
      focusedClassCm ?? 0,
      ...countedClassesCm,
      ...Object.keys(factors.volumePerTreeByClass).map(Number),
    ),
  );
  const classesCm = ALL_DIAMETER_CLASSES_CM.filter((classCm) => classCm <= maxClassCm);

  const form = useFormik({
    initialValues,
    validate: validateTreeVolumeForm,
    async onSubmit(values) {
      try {
        await records.updateRecord('conversionFactors', factors.id, ({ volumePerTreeByClass }) => ({
          volumePerTreeByClass: applyTreeVolumeForm(volumePerTreeByClass, values, initialValues),
        }));
        allowLeaving();
        navigation.goBack();
        toast.showSuccess('Tree volumes saved');
      } catch (error) {
        toast.showError('Could not save the volumes.', error);
      }
    },
  });
  const allowLeaving = useUnsavedChangesPrompt(form.dirty);

  function focusClass(classCm: number | undefined): void {
    if (classCm !== undefined) inputsByClass.get(classCm)?.focus();
  }

  function submitForm(): void {
    const errors = validateTreeVolumeForm(form.values);
    focusClass(classesCm.find((classCm) => classCm in errors));
    void form.submitForm();
  }

  return (
    <FormBody footer={<Button label="Save" isBusy={form.isSubmitting} onPress={submitForm} />}>
      <Card title="Volume of one tree">
        <AppText variant="secondary">
          Enter the values of your own volume table. They apply to every species and every tally. A
          blank class is left out of the totals.
        </AppText>
        {classesCm.map((classCm, index) => (
          <View key={classCm} style={styles.row}>
            <View style={styles.classCell}>
              <Figure value={String(classCm)} unit="cm" />
              {countedClassesCm.has(classCm) && form.values[classCm] === '' && (
                <Tag label="no factor" tone="amber" />
              )}
            </View>
            <TextField
              {...getFieldProps(form, String(classCm))}
              ref={(input) => void inputsByClass.set(classCm, input)}
              label={`Volume at ${classCm} cm`}
              isLabelHidden
              isNumeric
              unit="m³"
              autoFocus={classCm === focusedClassCm}
              enterKeyHint="next"
              onSubmitEditing={() => focusClass(classesCm[index + 1])}
              style={styles.field}
            />
          </View>
        ))}
        {maxClassCm < LIMITS.maxDiameterCm && (
          <Button
            label={`Show classes up to ${LIMITS.maxDiameterCm} cm`}
            variant="text"
            onPress={() => setMaxClassCm(LIMITS.maxDiameterCm)}
          />
        )}
      </Card>
    </FormBody>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  classCell: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  field: { width: 144 },
});
