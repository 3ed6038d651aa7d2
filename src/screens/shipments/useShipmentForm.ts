import { type FormikErrors, type FormikProps, useFormik } from 'formik';
import { useCallback, useMemo, useState } from 'react';

import { getCalendarDay } from '@/domain/calendarDays';
import type { Shipment, ShipmentLine } from '@/domain/records';
import {
  getShipmentFormValues,
  resolveShipmentLines,
  SHIPMENT_FORM_SCHEMA,
  type ShipmentFormValues,
} from '@/domain/shipmentForm';
import { findOtherShipment } from '@/domain/shipments';
import { calculateVolumeTotals, type VolumeTotals } from '@/domain/volumeTotals';
import { useToast } from '@/hooks/useFeedback';
import { useRecordCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useTeamSession } from '@/hooks/useTeamSession';

interface ShipmentFormOptions {
  /** `undefined` creates a shipment. */
  shipment: Shipment | undefined;
  initialStackId: string | undefined;
  onSaved(shipmentId: string): void;
}

/** The stacks of the shipment that is being edited. */
export interface StackSelection {
  lines: ShipmentLine[];
  stackIds: string[];
  totals: VolumeTotals;
  setStackIds(stackIds: string[]): void;
  /** Returns the other shipment that has the stack, if there is one. */
  getOtherShipment(stackId: string): Shipment | undefined;
}

export function useShipmentForm({ shipment, initialStackId, onSaved }: ShipmentFormOptions): {
  form: FormikProps<ShipmentFormValues>;
  selection: StackSelection;
} {
  const { clock, generateId } = useServices();
  const { records } = useTeamSession();
  const stacks = useRecordCollection('stacks');
  const assignments = useStackAssignments();
  const toast = useToast();
  const [initialValues] = useState<ShipmentFormValues>(() =>
    shipment
      ? getShipmentFormValues(shipment)
      : {
          date: getCalendarDay(clock.now()),
          plate: '',
          destination: '',
          stackIds: initialStackId ? [initialStackId] : [],
        },
  );
  // Known before the save, so that the saved shipment is never taken for another one.
  const [shipmentId] = useState(() => shipment?.id ?? generateId());

  const resolveLines = useCallback(
    (stackIds: string[]) =>
      resolveShipmentLines(stackIds, shipment?.lines ?? [], (id) => stacks.get(id), clock.now()),
    [shipment, stacks, clock],
  );

  const getOtherShipment = useCallback(
    (stackId: string) => findOtherShipment(stackId, shipmentId, assignments),
    [shipmentId, assignments],
  );

  /** A teammate's sync can ship or delete a chosen stack while the form is open. */
  function validateStacks({ stackIds }: ShipmentFormValues): FormikErrors<ShipmentFormValues> {
    const lines = resolveLines(stackIds);
    if (!shipment && lines.length === 0) return { stackIds: 'Choose at least one stack' };
    const shippedLine = lines.find(
      (line) => getOtherShipment(line.stackId) && !shipment?.lines.includes(line),
    );
    return shippedLine
      ? { stackIds: `${shippedLine.number} is already on another shipment. Remove it to save.` }
      : {};
  }

  async function saveShipment({
    date,
    plate,
    destination,
    stackIds,
  }: ShipmentFormValues): Promise<void> {
    const fields = {
      date,
      plate: plate.trim(),
      destination: destination.trim(),
      lines: resolveLines(stackIds),
    };
    try {
      await (shipment
        ? records.updateRecord('shipments', shipmentId, fields)
        : records.createRecord('shipments', fields, shipmentId));
      toast.showSuccess(`Saved shipment ${fields.plate}`);
      onSaved(shipmentId);
    } catch (error) {
      toast.showError('Could not save the shipment.', error);
    }
  }

  const form = useFormik({
    initialValues,
    validationSchema: SHIPMENT_FORM_SCHEMA,
    validate: validateStacks,
    onSubmit: saveShipment,
  });

  const { values, setFieldValue } = form;
  const selection = useMemo<StackSelection>(() => {
    const lines = resolveLines(values.stackIds);
    return {
      lines,
      stackIds: lines.map(({ stackId }) => stackId),
      totals: calculateVolumeTotals(lines.filter(({ stackId }) => !getOtherShipment(stackId))),
      setStackIds: (stackIds) => void setFieldValue('stackIds', stackIds),
      getOtherShipment,
    };
  }, [values.stackIds, resolveLines, getOtherShipment, setFieldValue]);

  return { form, selection };
}
