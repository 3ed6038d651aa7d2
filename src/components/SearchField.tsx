import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/theme';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Shown as the placeholder and read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      accessory={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ box: { backgroundColor: COLORS.surface } });
