import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SHADOWS, SPACING, TONES, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TileAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The row of main actions on a detail screen. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, tone, onPress, isDisabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
        >
          <View style={styles.tile}>
            <Icon name={icon} size={24} color={TONES[tone].foreground} />
          </View>
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  action: { flex: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
  label: { textAlign: 'center', fontWeight: '600' },
});
