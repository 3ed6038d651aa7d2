import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { Coordinates } from '@/domain/records';
import type { MapPress, MapViewProps } from '@/services/mapView';

import { getGlyphsUrl, installGlyphs } from './installGlyphs';
import { MapboxCamera } from './MapboxCamera';
import { MapboxStyle } from './MapboxStyle';

type PressFeature = Feature<Point, { screenPointX: number; screenPointY: number }>;

const NO_INSETS = { top: 0, compassTop: 0, bottom: 0 };
const LOGO_WIDTH = 88;

function getCoordinates({ geometry }: PressFeature): Coordinates {
  return { lng: geometry.coordinates[0]!, lat: geometry.coordinates[1]! };
}

function createMapPress(map: MapView, feature: PressFeature): MapPress {
  const { screenPointX: x, screenPointY: y } = feature.properties;
  return {
    coordinates: getCoordinates(feature),
    screenY: y,
    getZoom: () => map.getZoom(),
    async queryFeatures(layerIds, radius) {
      const result = await map.queryRenderedFeaturesInRect(
        [y - radius, x - radius, y + radius, x + radius],
        [],
        layerIds,
      );
      return result?.features ?? [];
    },
  };
}

/**
 * Returns the phone's map. Its root style is bundled and has no remote resource, because Mapbox
 * adds no layer until the root style has loaded. The base map arrives in `mapStyle` instead.
 */
export function createMapboxView(accessToken: string): ComponentType<MapViewProps> {
  if (accessToken.trim() === '') throw new Error('accessToken must not be blank.');
  const rootStyle = JSON.stringify({ version: 8, glyphs: getGlyphsUrl(), sources: {}, layers: [] });
  let preparation: Promise<void> | undefined;

  async function prepareMapbox(): Promise<void> {
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
    // Labels have their own sources, so everything else draws without glyphs.
    await installGlyphs().catch((error) => console.warn('Glyph installation failed.', error));
  }

  return function MapboxView(props: MapViewProps): ReactElement {
    const { mapStyle, camera, isInteractive, ornamentInsets = NO_INSETS } = props;
    const safeArea = useSafeAreaInsets();
    const mapRef = useRef<MapView>(null);
    const [isPrepared, setIsPrepared] = useState(false);

    useEffect(() => {
      preparation ??= prepareMapbox();
      preparation.then(() => setIsPrepared(true));
    }, []);

    if (!isPrepared) return <View style={styles.map} />;
    // iOS measures ornament positions from the safe area, and Android from the view's edge.
    const originTop = isInteractive && Platform.OS === 'ios' ? safeArea.top : 0;
    const bottom = ornamentInsets.bottom + SPACING.sm;
    return (
      <MapView
        ref={mapRef}
        style={styles.map}
        styleJSON={rootStyle}
        projection="mercator"
        // Android cannot clip a SurfaceView to the corners of a card.
        surfaceView={isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={isInteractive}
        pitchEnabled={false}
        scaleBarEnabled={isInteractive}
        scaleBarUnits="metric"
        scaleBarPosition={{ top: ornamentInsets.top - originTop, left: SCREEN_MARGIN }}
        compassEnabled={isInteractive}
        compassPosition={{ top: ornamentInsets.compassTop - originTop, right: SCREEN_MARGIN }}
        logoPosition={{ bottom, left: SCREEN_MARGIN }}
        attributionPosition={{ bottom, left: SCREEN_MARGIN + LOGO_WIDTH }}
        onPress={(feature) => props.onPress?.(createMapPress(mapRef.current!, feature))}
        onLongPress={(feature) => props.onLongPress?.(getCoordinates(feature))}
      >
        <MapboxCamera camera={camera} />
        <MapboxStyle mapStyle={mapStyle} />
      </MapView>
    );
  };
}

const styles = StyleSheet.create({ map: { flex: 1 } });
