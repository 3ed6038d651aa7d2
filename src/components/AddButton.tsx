import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';

import { IconButton } from './IconButton';

export const ADD_BUTTON_SIZE = 60;

/** The floating "+" of a tab's list. */
export function AddButton(props: { label: string; onPress: () => void }): ReactElement {
  return (
    <IconButton
      {...props}
      icon="add"
      variant="floating"
      size={ADD_BUTTON_SIZE}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
});
