import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { formatAccuracy, getAccessProblem } from '@/components/map/positionTexts';
import { COLORS, TONES } from '@/constants/theme';
import { useContainingFeature } from '@/hooks/useContainingFeature';
import type { UserPosition } from '@/hooks/useUserPosition';
import type { ContainingFeature } from '@/layers/layerTypes';

import { MapPill } from './MapPill';

interface LocationPillProps {
  user: UserPosition;
  onLocate: () => void;
  onShowFeature: (feature: ContainingFeature) => void;
}

/** Says where the user is, or why that is unknown. */
export function LocationPill({
  user,
  onLocate,
  onShowFeature,
}: LocationPillProps): ReactElement | null {
  const feature = useContainingFeature(user.position);
  const problem = getAccessProblem(user.access)?.title ?? (user.hasFailed && 'No GPS fix');

  if (problem) {
    const icon = <Icon name="alert-circle" size={18} color={TONES.amber.foreground} />;
    return <MapPill variant="warning" leading={icon} text={problem} onPress={onLocate} />;
  }
  if (user.access !== 'granted') return null;
  if (!user.position) {
    const spinner = <ActivityIndicator color={COLORS.primary} />;
    return <MapPill variant="plain" leading={spinner} text="Finding your position…" />;
  }
  return (
    <MapPill
      variant="primary"
      leading={<View style={styles.dot} />}
      text={feature ? `You are in ${feature.name}` : 'GPS'}
      detail={formatAccuracy(user.position)}
      onPress={feature ? () => onShowFeature(feature) : onLocate}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: COLORS.accent },
});
