import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, TOUCH_TARGET, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** An inline message that stays while its cause does. */
export function Notice({
  tone,
  message,
  title,
  icon = tone === 'red' || tone === 'amber' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground} style={styles.message}>
          {message}
        </AppText>
        {children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1, gap: SPACING.xs },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: TOUCH_TARGET.standard,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
