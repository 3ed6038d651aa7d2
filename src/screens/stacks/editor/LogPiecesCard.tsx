import { selectionAsync } from 'expo-haptics';
import { yupToFormErrors } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldFrame';
import { Tag } from '@/components/Tag';
import { formatCount } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import type { LogPiece } from '@/domain/records';
import { parsePiece } from '@/domain/stacks/stackMeasurement';
import { PIECE_LIMIT_MESSAGE, pieceSchema } from '@/domain/stacks/stackSchema';

import { LogPieceTable } from '../LogPieceTable';
import { PieceFields } from './PieceFields';
import { PieceSheet } from './PieceSheet';
import type { StackForm } from './useStackForm';

export function LogPiecesCard({ form }: { form: StackForm }): ReactElement {
  const { values } = form;
  const { pieces } = values;
  const diameterInput = useRef<TextInput>(null);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedPiece = editedIndex === null ? undefined : pieces[editedIndex];
  const isFull = pieces.length >= LIMITS.maxPiecesPerStack;

  function showPieceErrors(): void {
    void form.setTouched({ ...form.touched, pieceLengthM: true, pieceDiameterCm: true }, false);
    pieceSchema
      .validate(values, { abortEarly: false })
      .catch((error: unknown) => form.setErrors({ ...form.errors, ...yupToFormErrors(error) }));
  }

  /** The next piece starts with the same length, and the keyboard stays on its diameter. */
  function addPiece(): void {
    if (isFull) return;
    const piece = parsePiece(values);
    if (!piece) return showPieceErrors();
    void selectionAsync();
    void form.setTouched({ ...form.touched, pieceDiameterCm: false }, false);
    void form.setValues({ ...values, pieces: [...pieces, piece], pieceDiameterCm: '' });
    diameterInput.current?.focus();
  }

  function replaceEditedPiece(replacements: LogPiece[]): void {
    const changedPieces = pieces.flatMap((piece, index) =>
      index === editedIndex ? replacements : piece,
    );
    setEditedIndex(null);
    void form.setFieldValue('pieces', changedPieces);
  }

  return (
    <Card
      title="Log pieces"
      accessory={<Tag label={formatCount(pieces.length, 'piece')} tone="green" />}
    >
      <PieceFields form={form} diameterInput={diameterInput} onSubmit={addPiece} />
      {isFull && <FieldError message={PIECE_LIMIT_MESSAGE} />}
      <Button
        label="Add piece"
        icon="add"
        variant="secondary"
        isDisabled={isFull}
        onPress={addPiece}
      />
      {pieces.length > 0 && <LogPieceTable isNewestFirst pieces={pieces} onEdit={setEditedIndex} />}
      {editedIndex !== null && editedPiece && (
        <PieceSheet
          index={editedIndex}
          piece={editedPiece}
          onReplace={replaceEditedPiece}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
