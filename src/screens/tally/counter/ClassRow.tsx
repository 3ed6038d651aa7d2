import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { COLORS, RADIUS, SPACING, TONES, TOUCH_TARGET } from '@/constants/theme';
import { formatNumber, formatVolume } from '@/domain/format';
import type { TallyRow } from '@/domain/records';
import type { RowKey } from '@/domain/tally/tallyRows';

import { formatRowName } from './counterStatus';

export const CLASS_ROW_HEIGHT = 72;
const MAX_ROW_FONT_SCALE = 1.3;

export interface ClassRowHandlers {
  onChangeCount: (key: RowKey, change: 1 | -1) => void;
  onEdit: (key: RowKey) => void;
  onPressNoFactor: (diameterClassCm: number) => void;
}

interface ClassRowProps extends TallyRow, ClassRowHandlers {
  /** `null` if the class has no factor. */
  volumeM3: number | null;
  isLastChanged: boolean;
}

export const ClassRow = memo(function ClassRow({
  species,
  diameterClassCm,
  count,
  heightM,
  volumeM3,
  isLastChanged,
  onChangeCount,
  onEdit,
  onPressNoFactor,
}: ClassRowProps): ReactElement {
  const key = { species, diameterClassCm };
  const rowName = formatRowName(key);
  const className = (
    <AppText variant="heading" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
      {diameterClassCm}
      <AppText color={COLORS.textSecondary} style={styles.unit}>
        {' cm'}
      </AppText>
    </AppText>
  );
  return (
    <View style={styles.row}>
      {volumeM3 === null ? (
        <Touchable
          aria-label={`${diameterClassCm} cm has no factor`}
          onPress={() => onPressNoFactor(diameterClassCm)}
          style={styles.classCell}
        >
          {className}
          <Tag label="no factor" tone="amber" />
        </Touchable>
      ) : (
        <View style={styles.classCell}>
          {className}
          <AppText variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
            {formatVolume(volumeM3)} m³
          </AppText>
        </View>
      )}
      <Touchable
        aria-label={`Remove ${rowName}`}
        disabled={count === 0}
        onPress={() => onChangeCount(key, -1)}
        style={[styles.button, styles.removeButton]}
      >
        <Icon name="remove" size={28} color={COLORS.text} />
      </Touchable>
      <Touchable
        aria-label={`${rowName}: ${count}`}
        accessibilityHint="Type the count or a height"
        onPress={() => onEdit(key)}
        style={styles.button}
      >
        <Figure
          value={formatNumber(count)}
          variant={count < 1000 ? 'figure' : 'rowFigure'}
          color={count === 0 ? COLORS.placeholder : COLORS.text}
        />
        {heightM !== null && (
          <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={1}>
            {heightM} m
          </AppText>
        )}
      </Touchable>
      <Touchable
        aria-label={`Add ${rowName}`}
        hitSlop={SPACING.sm}
        onPress={() => onChangeCount(key, 1)}
        style={[styles.button, styles.addButton, isLastChanged && styles.lastChanged]}
      >
        <Icon name="add" size={30} color={isLastChanged ? COLORS.primary : COLORS.onPrimary} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: CLASS_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.border,
  },
  classCell: {
    flex: 1,
    minHeight: TOUCH_TARGET.gloved,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SPACING.xs,
  },
  unit: { fontWeight: '600' },
  button: {
    width: 60,
    minHeight: TOUCH_TARGET.gloved,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  removeButton: { width: TOUCH_TARGET.gloved, backgroundColor: TONES.neutral.background },
  addButton: { width: 76, backgroundColor: COLORS.primary },
  lastChanged: { backgroundColor: COLORS.accent },
});
