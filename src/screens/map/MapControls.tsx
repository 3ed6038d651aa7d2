import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { Position } from '@/domain/records';
import { useToast } from '@/hooks/useFeedback';
import type { UserPosition } from '@/hooks/useUserPosition';
import type { ContainingFeature } from '@/layers/layerTypes';

import { EmptyMapCard } from './EmptyMapCard';
import { ImportProgressCard } from './import/ImportProgressCard';
import { LocationPill } from './LocationPill';

/** The strip at the bottom of the map that holds Mapbox's logo and attribution. */
const ATTRIBUTION_HEIGHT = 36;

interface MapControlsProps {
  user: UserPosition;
  onShowUser: (position: Position) => void;
  onShowFeature: (feature: ContainingFeature) => void;
}

/** What floats over the bottom of the map while no panel is open. */
export function MapControls({ user, onShowUser, onShowFeature }: MapControlsProps): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const isAwaitingFixRef = useRef(false);
  const { position } = user;

  const showAwaitedFix = useEffectEvent((fix: Position) => {
    if (isAwaitingFixRef.current) onShowUser(fix);
    isAwaitingFixRef.current = false;
  });

  useEffect(() => {
    if (position) showAwaitedFix(position);
  }, [position]);

  function locateUser(): void {
    if (position) return onShowUser(position);
    isAwaitingFixRef.current = true;
    user
      .requestAccess()
      .catch((error: unknown) => toast.showError('Location is not available.', error));
  }

  function addFieldPoint(): void {
    if (position) navigation.navigate('FieldPointEditor', { position });
    else toast.showInfo('Your position is not known. Press and hold the map to add a point.');
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon="flag-outline"
        label="Add a field point here"
        variant="floatingLight"
        size={TOUCH_TARGET.gloved}
        onPress={addFieldPoint}
        style={styles.trailingButton}
      />
      <View style={styles.row}>
        <LocationPill user={user} onLocate={locateUser} onShowFeature={onShowFeature} />
        <IconButton
          icon="locate"
          label="Show my position"
          variant="floating"
          size={TOUCH_TARGET.gloved}
          onPress={locateUser}
          style={styles.trailingButton}
        />
      </View>
      <EmptyMapCard />
      <ImportProgressCard />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, pointerEvents: 'box-none' },
  trailingButton: { marginLeft: 'auto' },
});
