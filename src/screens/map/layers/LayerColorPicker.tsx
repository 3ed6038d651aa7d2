import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { getCasingColor, LAYER_COLOR_CHOICES } from '@/layers/style/mapColors';

interface LayerColorPickerProps {
  /** `null` stands for the file's own colours. */
  value: string | null;
  onChange: (color: string | null) => void;
}

export function LayerColorPicker({ value, onChange }: LayerColorPickerProps): ReactElement {
  return (
    <ChipRow>
      <Chip label="As in file" isSelected={value === null} onPress={() => onChange(null)} />
      {LAYER_COLOR_CHOICES.map(({ name, color }) => (
        <Touchable
          key={color}
          aria-label={name}
          aria-selected={color === value}
          onPress={() => onChange(color)}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon name="checkmark" size={26} color={getCasingColor(color)} />}
          </View>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET.standard,
    height: TOUCH_TARGET.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
});
