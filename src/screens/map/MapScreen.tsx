import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBaseMap } from '@/hooks/useLayers';
import { MAP_COLORS } from '@/layers/style/mapColors';

import { MapContent } from './MapContent';

export function MapScreen(): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { baseMap } = useBaseMap();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const { width, height } = layout ?? frame;
  const viewport = { width, height, coveredTop: insets.top, coveredBottom: 0 };

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {isFocused && <StatusBar style={baseMap === 'satellite' ? 'light' : 'dark'} />}
      <MapContent viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MAP_COLORS.land },
});
