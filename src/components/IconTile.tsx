import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | { foreground: string; background: string };
}

export function IconTile({ icon, tone = 'green' }: IconTileProps): ReactElement {
  const { foreground, background } = typeof tone === 'string' ? TONES[tone] : tone;
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
