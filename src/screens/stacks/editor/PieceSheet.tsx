import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import type { LogPiece } from '@/domain/records';
import type { PieceValues } from '@/domain/stacks/stackFormValues';
import { parsePiece } from '@/domain/stacks/stackMeasurement';
import { pieceSchema } from '@/domain/stacks/stackSchema';

import { PieceFields } from './PieceFields';

interface PieceSheetProps {
  index: number;
  piece: LogPiece;
  /** Receives the changed piece, or none if it was removed. */
  onReplace: (pieces: LogPiece[]) => void;
  onClose: () => void;
}

export function PieceSheet({ index, piece, onReplace, onClose }: PieceSheetProps): ReactElement {
  const diameterInput = useRef<TextInput>(null);
  const form = useFormik<PieceValues>({
    initialValues: {
      pieceLengthM: String(piece.lengthM),
      pieceDiameterCm: String(piece.midDiameterCm),
    },
    validationSchema: pieceSchema,
    onSubmit(values) {
      const changedPiece = parsePiece(values);
      if (changedPiece) onReplace([changedPiece]);
    },
  });
  return (
    <Sheet isVisible title={`Piece ${index + 1}`} hasChanges={form.dirty} onClose={onClose}>
      <SheetBody>
        <PieceFields form={form} diameterInput={diameterInput} onSubmit={form.submitForm} />
      </SheetBody>
      <ButtonRow>
        <Button label="Remove piece" variant="dangerText" onPress={() => onReplace([])} />
        <Button label="Update piece" onPress={form.submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
