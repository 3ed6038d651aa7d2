import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { FIELD_HEIGHT, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder = 'Choose',
  icon,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  function openPicker(): void {
    // Otherwise the last text field keeps the focus, and the form scrolls back to it afterwards.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${value || placeholder}`}
        onPress={openPicker}
        style={[styles.button, !frameProps.accessory && styles.trailingPadding]}
      >
        {icon && <Icon name={icon} size={20} color={COLORS.textSecondary} />}
        <AppText
          numberOfLines={1}
          color={value ? COLORS.text : COLORS.placeholder}
          style={styles.value}
        >
          {value || placeholder}
        </AppText>
        <Icon name="chevron-down" size={16} color={COLORS.textSecondary} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  trailingPadding: { paddingRight: SPACING.md },
  value: { flex: 1, fontSize: 16 },
});
