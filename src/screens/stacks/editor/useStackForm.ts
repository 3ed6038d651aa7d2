import { useFormik, yupToFormErrors, type FormikProps } from 'formik';
import { useRef, useState } from 'react';

import type { Stack } from '@/domain/records';
import {
  EMPTY_STACK_VALUES,
  getNextStackValues,
  getStackFormValues,
  type StackFormValues,
} from '@/domain/stacks/stackFormValues';
import {
  createStackFields,
  getApplicableFactors,
  measureStack,
  type StackMeasurement,
} from '@/domain/stacks/stackMeasurement';
import { getNextStackNumber, getNumberKey } from '@/domain/stacks/stackNumbers';
import { getStackSchema } from '@/domain/stacks/stackSchema';
import { normalizeText } from '@/domain/text';
import { useCompartments } from '@/hooks/useCompartments';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useToast } from '@/hooks/useFeedback';
import { useStackNumberIndex } from '@/hooks/useStackNumberIndex';
import { useTeamSession } from '@/hooks/useTeamSession';
import { ensureCompartment } from '@/store/compartments';

export type StackForm = FormikProps<StackFormValues>;

interface StackFormControls {
  form: StackForm;
  /** `null` while a dimension is missing or invalid. */
  measurement: StackMeasurement | null;
  /** Resolves to whether the stack was stored. If not, the form shows why and keeps its values. */
  saveStack(): Promise<boolean>;
  /** Clears the form for the next stack of the same kind. */
  startNextStack(): void;
}

export function useStackForm(
  savedStack: Stack | undefined,
  initialCompartmentCode: string,
): StackFormControls {
  const { records } = useTeamSession();
  const compartments = useCompartments();
  const numberIndex = useStackNumberIndex();
  const factors = getApplicableFactors(useConversionFactors().m3PerSter, savedStack);
  const toast = useToast();
  const savedCompartment = savedStack && compartments.resolve(savedStack.compartmentId);
  const [initialValues] = useState(() =>
    savedStack
      ? getStackFormValues(savedStack, savedCompartment?.code ?? '')
      : { ...EMPTY_STACK_VALUES, compartmentCode: initialCompartmentCode },
  );

  /** A stack keeps its compartment even if that was deleted. */
  function findCompartmentId(code: string): string | undefined {
    if (savedCompartment?.code === code) return savedCompartment.id;
    return compartments.findActiveByCode(code)?.id;
  }

  function isNumberTaken(number: string, compartmentCode: string): boolean {
    const compartmentId = findCompartmentId(compartmentCode);
    if (compartmentId === undefined) return false;
    const isOwnNumber =
      savedStack !== undefined &&
      compartmentId === savedCompartment?.id &&
      normalizeText(number) === getNumberKey(savedStack);
    return !isOwnNumber && numberIndex.isTaken(number, compartmentId);
  }

  async function storeStack(values: StackFormValues): Promise<boolean> {
    const measurement = measureStack(values, factors);
    if (!measurement) return false;
    const compartmentId =
      findCompartmentId(values.compartmentCode) ??
      (await ensureCompartment(records, values.compartmentCode)).id;
    const fields = createStackFields(values, measurement, compartmentId);
    if (savedStack) await records.updateRecord('stacks', savedStack.id, fields);
    else await records.createRecord('stacks', fields);
    return true;
  }

  const form = useFormik<StackFormValues>({
    initialValues,
    validate(values) {
      const schema = getStackSchema(values, isNumberTaken(values.number, values.compartmentCode));
      return schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors);
    },
    onSubmit: storeStack,
  });

  const isSaveRunning = useRef(false);

  async function saveStack(): Promise<boolean> {
    if (isSaveRunning.current) return false;
    isSaveRunning.current = true;
    try {
      const isStored = (await form.submitForm()) === true;
      if (isStored) toast.showSuccess(`Saved stack ${form.values.number.trim()}`);
      else toast.showError('Not saved yet. Check the marked fields.');
      return isStored;
    } catch (error) {
      toast.showError('The stack could not be saved.', error);
      return false;
    } finally {
      isSaveRunning.current = false;
    }
  }

  function startNextStack(): void {
    const { number, compartmentCode } = form.values;
    const nextNumber = getNextStackNumber(number, (candidate) =>
      isNumberTaken(candidate, compartmentCode),
    );
    form.resetForm({ values: getNextStackValues(form.values, nextNumber) });
  }

  return {
    form,
    measurement: measureStack(form.values, factors),
    saveStack,
    startNextStack,
  };
}
