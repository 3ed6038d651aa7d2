import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** Called for a horizontal swipe while zoomed out: 1 for the next item, -1 for the previous. */
  onSwipe: (step: 1 | -1) => void;
}

/** Limits `offset` so that content zoomed by `scale` still covers a view of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch or double tap zooms `children`, and a drag then moves them. */
export function ZoomableView({ children, onSwipe }: ZoomableViewProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({
        x: clampOffset(x + changeX, size.get().width, scale.get()),
        y: clampOffset(y + changeY, size.get().height, scale.get()),
      });
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) onSwipe(translationX < 0 ? 1 : -1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, size.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    size.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, drag)}>
      <View onLayout={handleLayout} collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
