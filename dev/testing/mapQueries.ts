import { screen } from '@testing-library/react-native';
import type { Feature, FeatureCollection } from 'geojson';

import type { Coordinates } from '@/domain/records';
import type { MapViewProps, StyleLayer } from '@/services/mapView';

import { FakeMapView } from './FakeMapView';
import { runAndSettle } from './renderApp';

interface TestPress {
  coordinates: Coordinates;
  /** What the renderer finds there, keyed by the end of a style layer's id. */
  hits?: Record<string, Partial<Feature>[]>;
  screenY?: number;
}

export const PRESS_ZOOM = 17;

/** Returns the props of the most recently opened map. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)!.props as MapViewProps;
}

export function findStyleLayers(idSuffix: string): StyleLayer[] {
  return getMapProps().mapStyle.layers.filter(({ id }) => id.endsWith(idSuffix));
}

export function getSourceFeatures(sourceId: string): Feature[] {
  const source = getMapProps().mapStyle.sources[sourceId] as { data: FeatureCollection };
  return source.data.features;
}

export async function pressMap({
  coordinates,
  hits = {},
  screenY = 100,
}: TestPress): Promise<void> {
  const queryFeatures = async (layerIds: string[]): Promise<Feature[]> =>
    Object.entries(hits).flatMap(([idSuffix, features]) =>
      layerIds.some((id) => id.endsWith(idSuffix)) ? (features as Feature[]) : [],
    );
  await runAndSettle(() =>
    getMapProps().onPress!({
      coordinates,
      screenY,
      queryFeatures,
      getZoom: async () => PRESS_ZOOM,
    }),
  );
}
