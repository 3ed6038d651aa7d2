import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DividedRows } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { formatNumber, formatVolume } from '@/domain/format';
import type { LogPiece } from '@/domain/records';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 100;

interface LogPieceTableProps {
  pieces: readonly LogPiece[];
  isNewestFirst?: boolean;
  onEdit?: (index: number) => void;
}

export function LogPieceTable({
  pieces,
  isNewestFirst = false,
  onEdit,
}: LogPieceTableProps): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const entries = [...pieces.entries()];
  const visibleEntries = (isNewestFirst ? entries.reverse() : entries).slice(0, rowCount);
  const hiddenCount = pieces.length - visibleEntries.length;
  return (
    <DividedRows>
      {visibleEntries.map(([index, piece]) => (
        <LogPieceRow key={index} piece={piece} index={index} onEdit={onEdit} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatNumber(Math.min(hiddenCount, ROWS_PER_PAGE))} more`}
          variant="text"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </DividedRows>
  );
}

interface LogPieceRowProps extends Pick<LogPieceTableProps, 'onEdit'> {
  piece: LogPiece;
  index: number;
}

function LogPieceRow({ piece, index, onEdit }: LogPieceRowProps): ReactElement {
  const size = `${piece.lengthM} m × ${piece.midDiameterCm} cm`;
  const cells = (
    <>
      <AppText variant="secondary" style={styles.number}>
        {index + 1}
      </AppText>
      <AppText variant="bodyStrong" style={styles.size}>
        {size}
      </AppText>
      <Figure value={formatVolume(piece.volumeM3)} unit="m³" />
    </>
  );
  if (!onEdit) return <View style={styles.row}>{cells}</View>;
  return (
    <Touchable
      aria-label={`Edit piece ${index + 1}, ${size}`}
      onPress={() => onEdit(index)}
      style={styles.row}
    >
      {cells}
      <Icon name="create-outline" size={20} color={COLORS.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  number: { minWidth: 24 },
  size: { flex: 1 },
});
