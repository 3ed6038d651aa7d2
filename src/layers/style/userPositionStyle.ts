import type { Position } from '@/domain/records';
import { MAP_MAX_ZOOM, type MapStyle, type StyleLayer } from '@/services/mapView';

import { getMetresPerPoint } from './mapCamera';
import { MAP_COLORS } from './mapColors';
import { createCollection, createPointFeature } from './styleParts';

const USER_POSITION_SOURCE_ID = 'user-position';

/** Larger than any marker, so that the position shows when the user stands at a stack. */
const HALO_RADIUS = 24;

const USER_POSITION_LAYERS: StyleLayer[] = [
  {
    id: 'user-accuracy',
    source: USER_POSITION_SOURCE_ID,
    type: 'circle',
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        MAP_MAX_ZOOM,
        ['get', 'radiusAtMaxZoom'],
      ],
      'circle-color': MAP_COLORS.userPosition,
      'circle-opacity': 0.1,
    },
  },
  {
    id: 'user-halo',
    source: USER_POSITION_SOURCE_ID,
    type: 'circle',
    paint: {
      'circle-radius': HALO_RADIUS,
      'circle-color': MAP_COLORS.userPosition,
      'circle-opacity': 0.2,
      'circle-stroke-width': 1,
      'circle-stroke-color': MAP_COLORS.userPosition,
      'circle-stroke-opacity': 0.5,
    },
  },
  {
    id: 'user-dot',
    source: USER_POSITION_SOURCE_ID,
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': MAP_COLORS.userPosition,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': MAP_COLORS.halo,
    },
  },
];

/** Returns the blue dot, in a circle whose radius on the ground is the fix's accuracy. */
export function buildUserPositionStyle(position: Position | null): MapStyle {
  const points = position
    ? [
        createPointFeature(position, {
          radiusAtMaxZoom:
            (position.accuracyM ?? 0) / getMetresPerPoint(position.lat, MAP_MAX_ZOOM),
        }),
      ]
    : [];
  return {
    sources: { [USER_POSITION_SOURCE_ID]: { type: 'geojson', data: createCollection(points) } },
    layers: USER_POSITION_LAYERS,
  };
}
