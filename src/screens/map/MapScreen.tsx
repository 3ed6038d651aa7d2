import { useIsFocused, useRoute, type RouteProp } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from '@/app/routes';
import { LoadingState } from '@/components/EmptyState';
import { useBaseMap, useLayers } from '@/hooks/useLayers';
import { MAP_COLORS } from '@/layers/style/mapColors';

import { MapContent } from './MapContent';

export function MapScreen(): ReactElement {
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isLoaded = useLayers('isLoaded');
  const { baseMap } = useBaseMap();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const { width, height } = layout ?? frame;
  const viewport = { width, height, coveredTop: insets.top, coveredBottom: 0 };

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {isFocused && <StatusBar style={baseMap === 'satellite' ? 'light' : 'dark'} />}
      {isLoaded ? (
        <MapContent viewport={viewport} routeCenter={params?.center} />
      ) : (
        <LoadingState message="Opening the map…" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: MAP_COLORS.land },
});
