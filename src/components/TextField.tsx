import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { FIELD_HEIGHT, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  unit?: string;
  /** Shows the decimal pad and large digits. */
  isNumeric?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  accessory,
  style,
  icon,
  unit,
  isNumeric = false,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const frameProps = { label, isLabelHidden, error, hint, accessory, style, boxStyle, isFocused };
  return (
    <FieldFrame {...frameProps}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color={COLORS.textSecondary} />
        </View>
      )}
      <TextInput
        aria-label={label}
        inputMode={isNumeric ? 'decimal' : undefined}
        // The default would close the keyboard just before the next field opens it.
        submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
        selectTextOnFocus={isNumeric}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.placeholder}
        style={[
          styles.input,
          isNumeric && styles.numeric,
          inputProps.multiline && styles.multiline,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {unit !== undefined && (
        <AppText variant="secondary" style={!accessory && styles.trailingUnit}>
          {unit}
        </AppText>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { marginRight: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    padding: 0,
    fontSize: 16,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numeric: { fontSize: 18, fontWeight: '700', fontVariant: ['tabular-nums'] },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  trailingUnit: { marginHorizontal: SPACING.md },
});
