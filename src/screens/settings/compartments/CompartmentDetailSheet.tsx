import type { ReactElement } from 'react';

import { DividedRows } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import type { Compartment } from '@/domain/records';

import { KIND_LABELS } from './compartmentEditing';
import { DeleteCompartmentButton } from './DeleteCompartmentButton';

interface CompartmentDetailSheetProps {
  compartment: Compartment;
  onClose: () => void;
}

/** A teammate's compartment, which the user cannot edit. */
export function CompartmentDetailSheet({
  compartment,
  onClose,
}: CompartmentDetailSheetProps): ReactElement {
  return (
    <Sheet isVisible title={`Compartment ${compartment.code}`} onClose={onClose}>
      <SheetBody>
        <DividedRows>
          <DetailRow label="Name" value={compartment.name || '—'} />
          <DetailRow label="Kind" value={KIND_LABELS[compartment.kind]} />
        </DividedRows>
        <ReadOnlyNotice record={compartment} recordName="compartment" />
      </SheetBody>
      <DeleteCompartmentButton compartment={compartment} onDeleted={onClose} />
    </Sheet>
  );
}
