import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADIUS, SPACING, TONES } from '@/constants/theme';

import { AppText } from './AppText';

export const FIELD_HEIGHT = 50;

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, for a field whose meaning its surroundings show. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** A button inside the field's right edge. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, box and message that every field shares. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  error,
  hint,
  accessory,
  style,
  isFocused = false,
  boxStyle,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" numberOfLines={1}>
          {label}
        </AppText>
      )}
      <View style={[styles.box, boxStyle, isFocused && styles.focused, !!error && styles.invalid]}>
        {children}
        {accessory}
      </View>
      {!!error && <FieldError message={error} />}
      {!error && !!hint && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <AppText variant="secondary" role="alert" color={TONES.red.foreground}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: COLORS.border,
    backgroundColor: COLORS.input,
  },
  focused: { borderColor: COLORS.primary, backgroundColor: COLORS.highlight },
  invalid: { borderColor: TONES.red.foreground },
});
