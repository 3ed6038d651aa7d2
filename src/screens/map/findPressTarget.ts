import type { Feature, Point } from 'geojson';

import { calculateDistanceM } from '@/domain/geodesy';
import type { Coordinates } from '@/domain/records';
import type { FeatureKind, Layer, LayerFeature } from '@/layers/layerTypes';
import { getStyleLayerId } from '@/layers/style/importedLayerStyle';
import { getMetresPerPoint } from '@/layers/style/mapCamera';
import { MARKER_LAYER_IDS, MARKER_RADIUS } from '@/layers/style/markerStyle';
import type { MapPress } from '@/services/mapView';
import type { LayerState } from '@/store/layerStoreTypes';

/** With the marker's own radius, this makes a touch target of 48 points. */
const MARKER_TOLERANCE = 24 - MARKER_RADIUS;
const LINE_TOLERANCE = 10;
const POLYGON_TOLERANCE = 1;
const MAX_POLYGON_CANDIDATES = 12;

export interface MarkerReference {
  collection: 'stacks' | 'fieldPoints';
  id: string;
}

export interface SelectedFeature {
  layerId: string;
  feature: LayerFeature;
}

type PressTarget =
  | { type: 'cluster'; coordinates: Coordinates }
  /** More than one marker means that they overlap too much to be tapped singly. */
  | { type: 'markers'; markers: MarkerReference[] }
  | ({ type: 'feature' } & SelectedFeature);

type LayerReader = Pick<LayerState, 'layers' | 'readFeature'>;

function getCoordinates(marker: Feature): Coordinates {
  const [lng, lat] = (marker.geometry as Point).coordinates;
  return { lat: lat!, lng: lng! };
}

function findMinimum<Item>(items: Item[], getValue: (item: Item) => number): Item | undefined {
  return [...items].sort((first, second) => getValue(first) - getValue(second))[0];
}

async function findMarkerTarget(press: MapPress): Promise<PressTarget | null> {
  const hits = await press.queryFeatures(Object.values(MARKER_LAYER_IDS), MARKER_TOLERANCE);
  const nearest = findMinimum(hits, (hit) =>
    calculateDistanceM(press.coordinates, getCoordinates(hit)),
  );
  if (!nearest) return null;
  const coordinates = getCoordinates(nearest);
  if (nearest.properties!.cluster) return { type: 'cluster', coordinates };

  const overlapM = MARKER_RADIUS * getMetresPerPoint(coordinates.lat, await press.getZoom());
  // A marker at the edge of a tile is reported once per tile.
  const markersById = new Map<string, MarkerReference>();
  for (const hit of hits) {
    const { cluster, collection, id } = hit.properties!;
    if (!cluster && calculateDistanceM(coordinates, getCoordinates(hit)) <= overlapM) {
      markersById.set(id, { collection, id });
    }
  }
  return { type: 'markers', markers: [...markersById.values()] };
}

/** Returns the features of `kind` under the press, those of the top layer first. */
async function queryLayers(
  press: MapPress,
  layers: Layer[],
  kind: FeatureKind,
): Promise<{ layerId: string; featureId: number }[]> {
  const tolerance = kind === 'polygon' ? POLYGON_TOLERANCE : LINE_TOLERANCE;
  const hitsByLayer = await Promise.all(
    layers.map(async ({ id: layerId }) => {
      const hits = await press.queryFeatures([getStyleLayerId(layerId, kind)], tolerance);
      const featureIds = new Set<number>(hits.map(({ properties }) => properties!.id));
      return Array.from(featureIds, (featureId) => ({ layerId, featureId }));
    }),
  );
  return hitsByLayer.flat();
}

async function findFeatureTarget(
  press: MapPress,
  { layers, readFeature }: LayerReader,
): Promise<PressTarget | null> {
  const visibleLayers = layers.filter(({ settings }) => settings.isVisible);
  for (const kind of ['point', 'line', 'polygon'] as const) {
    const hits = await queryLayers(press, visibleLayers, kind);
    const candidates = await Promise.all(
      hits
        .slice(0, kind === 'polygon' ? MAX_POLYGON_CANDIDATES : 1)
        .map(async ({ layerId, featureId }) => ({
          layerId,
          feature: await readFeature(layerId, featureId),
        })),
    );
    const smallest = findMinimum(candidates, ({ feature }) => feature.areaM2);
    if (smallest) return { type: 'feature', ...smallest };
  }
  return null;
}

/**
 * Returns what a tap means: the nearest marker, else a point, else a line, else the smallest
 * polygon, so that a district's boundary does not hide the compartments under it.
 */
export async function findPressTarget(
  press: MapPress,
  layerReader: LayerReader,
): Promise<PressTarget | null> {
  return (await findMarkerTarget(press)) ?? findFeatureTarget(press, layerReader);
}
