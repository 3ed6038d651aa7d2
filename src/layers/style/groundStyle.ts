import type { FeatureGeometry, Layer } from '@/layers/layerTypes';
import type { MapStyle } from '@/services/mapView';

import { BASE_MAP_STYLES, type BaseMap } from './baseMapStyle';
import { buildLabelStyle, buildShapeStyle } from './importedLayerStyle';
import { buildSelectionStyle } from './selectionStyle';
import { mergeStyles } from './styleParts';

interface GroundContent {
  baseMap: BaseMap;
  /** The first layer is drawn on top. */
  layers: readonly Layer[];
  selectedGeometries?: readonly FeatureGeometry[];
}

/** Returns all that lies under the markers. A hidden layer has no source, and so no memory. */
export function buildGroundStyle(content: GroundContent): MapStyle {
  const bottomUpLayers = content.layers.filter(({ settings }) => settings.isVisible).reverse();
  return mergeStyles([
    BASE_MAP_STYLES[content.baseMap],
    ...bottomUpLayers.map(buildShapeStyle),
    buildSelectionStyle(content.selectedGeometries ?? []),
    ...bottomUpLayers.map(buildLabelStyle),
  ]);
}
