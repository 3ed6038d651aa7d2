import type { ReactElement } from 'react';

import { LIMITS } from '@/domain/limits';
import { useCompartments } from '@/hooks/useCompartments';

import { PickerSheet } from './PickerSheet';

interface CompartmentPickerProps {
  isVisible: boolean;
  selectedCode: string;
  /** Receives an existing or a new code. `ensureCompartment` turns it into a record. */
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function CompartmentPicker({
  selectedCode,
  ...props
}: CompartmentPickerProps): ReactElement {
  const compartments = useCompartments();
  return (
    <PickerSheet
      {...props}
      title="Compartment"
      emptyText="No compartments yet. Type a code, such as 112, to add the first."
      options={compartments.active.map(({ code, name }) => ({
        value: code,
        label: code,
        description: name,
      }))}
      selectedValue={compartments.findActiveByCode(selectedCode)?.code}
      customValue={{ maxLength: LIMITS.maxCodeLength, onAdd: props.onSelect }}
    />
  );
}
