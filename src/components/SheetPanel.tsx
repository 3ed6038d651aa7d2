import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { COLORS, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DRAG_CLOSE_DISTANCE = 72;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Shown between the title and the close button. */
  accessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The white panel of a bottom sheet. Dragging its header down closes it. */
export function SheetPanel({
  title,
  subtitle,
  leading,
  accessory,
  onClose,
  children,
  style,
}: SheetPanelProps): ReactElement {
  const [dragOffset] = useState(() => new Animated.Value(0));
  // A `PanResponder` would lose the distance when a render, such as for a GPS fix, replaces it.
  const dragStartY = useRef(0);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    dragStartY.current = nativeEvent.pageY;
  }

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - dragStartY.current);
  }

  function endDrag(event: GestureResponderEvent): void {
    dragOffset.setValue(0);
    if (getDragDistance(event) > DRAG_CLOSE_DISTANCE) onClose();
  }

  return (
    <Animated.View style={[styles.panel, style, { transform: [{ translateY: dragOffset }] }]}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={(event) => dragOffset.setValue(getDragDistance(event))}
        onResponderRelease={endDrag}
        onResponderTerminate={() => dragOffset.setValue(0)}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          {leading}
          <View style={styles.titles}>
            <AppText variant="heading" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="secondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {accessory}
          <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
        </View>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
    ...SHADOWS.bottomBar,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: 3,
    backgroundColor: COLORS.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  closeButton: { marginHorizontal: -SPACING.sm },
});
