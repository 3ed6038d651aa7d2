import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';

import { Button } from '@/components/Button';
import { CompartmentPicker } from '@/components/CompartmentPicker';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { DEFAULT_CLASS_STEP_CM } from '@/domain/tally/diameterClasses';
import { useToast } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTeamSession } from '@/hooks/useTeamSession';
import { ensureCompartment } from '@/store/compartments';

import { ClassStepField } from './ClassStepField';

const SCHEMA = object({ compartmentCode: string().required('Choose a compartment') });

interface NewTallySheetProps {
  compartmentCode?: string;
  onClose: () => void;
}

/** Creates a tally and opens its editor. */
export function NewTallySheet({ compartmentCode = '', onClose }: NewTallySheetProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { records } = useTeamSession();
  const toast = useToast();
  const [isPickingCompartment, setIsPickingCompartment] = useState(false);
  const form = useFormik({
    initialValues: { compartmentCode, classStepCm: DEFAULT_CLASS_STEP_CM },
    validationSchema: SCHEMA,
    async onSubmit(values) {
      try {
        const compartment = await ensureCompartment(records, values.compartmentCode);
        const tally = await records.createRecord('tallies', {
          compartmentId: compartment.id,
          measuredAt: clock.now(),
          classStepCm: values.classStepCm,
          rows: [],
        });
        onClose();
        navigation.navigate('TallyEditor', { tallyId: tally.id });
      } catch (error) {
        toast.showError('Could not start the tally.', error);
      }
    },
  });

  return (
    <Sheet title="New tally" isVisible onClose={onClose}>
      <SelectField
        label="Compartment"
        value={form.values.compartmentCode}
        error={form.submitCount > 0 ? form.errors.compartmentCode : undefined}
        onPress={() => setIsPickingCompartment(true)}
      />
      <ClassStepField
        value={form.values.classStepCm}
        onChange={(classStepCm) => void form.setFieldValue('classStepCm', classStepCm)}
      />
      <Button label="Start counting" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <CompartmentPicker
        isVisible={isPickingCompartment}
        selectedCode={form.values.compartmentCode}
        onSelect={(code) => void form.setFieldValue('compartmentCode', code)}
        onClose={() => setIsPickingCompartment(false)}
      />
    </Sheet>
  );
}
