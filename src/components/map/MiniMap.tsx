import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { calculateDistanceM, formatDistance, getCompassDirection } from '@/domain/geodesy';
import type { Coordinates, Position } from '@/domain/records';
import { useBaseMap, useLayers } from '@/hooks/useLayers';
import { useServices } from '@/hooks/useServices';
import { useUserPosition } from '@/hooks/useUserPosition';
import { buildGroundStyle } from '@/layers/style/groundStyle';
import { buildPinStyle } from '@/layers/style/markerStyle';
import { mergeStyles } from '@/layers/style/styleParts';
import { buildUserPositionStyle } from '@/layers/style/userPositionStyle';

const MINI_MAP_ZOOM = 14;
/** Within this distance, GPS noise decides the direction. */
const ARRIVAL_DISTANCE_M = 10;

interface MiniMapProps {
  position: Coordinates;
  color?: string;
  onPress?: () => void;
}

function formatRoute(from: Position, to: Coordinates): string {
  const distanceM = calculateDistanceM(from, to);
  if (distanceM < ARRIVAL_DISTANCE_M) return 'You are here';
  return `${formatDistance(distanceM)} ${getCompassDirection(from, to)}`;
}

/** A still map of one position among the user's layers, with the way to it from the user. */
export function MiniMap({ position, color = COLORS.primary, onPress }: MiniMapProps): ReactElement {
  const { MapView } = useServices();
  const layers = useLayers('layers');
  const { baseMap } = useBaseMap();
  const { position: userPosition } = useUserPosition();
  const { lat, lng } = position;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: MINI_MAP_ZOOM }), [lat, lng]);
  const groundStyle = useMemo(() => buildGroundStyle({ baseMap, layers }), [baseMap, layers]);
  const pinStyle = useMemo(() => buildPinStyle(camera.center, color), [camera, color]);
  const mapStyle = mergeStyles([groundStyle, buildUserPositionStyle(userPosition), pinStyle]);

  return (
    <View style={styles.frame}>
      <MapView mapStyle={mapStyle} camera={camera} isInteractive={false} />
      {onPress && (
        <Touchable aria-label="Show on the map" onPress={() => onPress()} style={styles.button}>
          <View style={styles.pill}>
            <Icon name="expand" size={16} />
          </View>
        </Touchable>
      )}
      {userPosition && (
        <View style={[styles.pill, styles.route]}>
          <Icon name="navigate" size={14} />
          <AppText variant="bodyStrong">{formatRoute(userPosition, position)}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: RADIUS.card, overflow: 'hidden' },
  // The bottom strip stays free, so that Mapbox's attribution button can be pressed.
  button: {
    ...StyleSheet.absoluteFill,
    bottom: 36,
    alignItems: 'flex-end',
    padding: SPACING.md,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
    ...SHADOWS.card,
  },
  route: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
});
