import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { MapViewProps } from '@/services/mapView';

const LONG_PRESS_DURATION_MS = 500;

type PressHandlers = Pick<MapViewProps, 'onPress' | 'onLongPress'>;

/** Reports clicks, and a held pointer as a long press, which MapLibre does not detect. */
export function subscribeToPresses(map: MapLibreMap, getHandlers: () => PressHandlers): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function startLongPress({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    clearTimeout(timer);
    wasLongPress = false;
    timer = setTimeout(() => {
      wasLongPress = true;
      getHandlers().onLongPress?.({ lat: lngLat.lat, lng: lngLat.lng });
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove'] as const) {
    map.on(type, () => clearTimeout(timer));
  }
  map.on('click', ({ lngLat, point: { x, y } }) => {
    if (wasLongPress) return;
    getHandlers().onPress?.({
      coordinates: { lat: lngLat.lat, lng: lngLat.lng },
      screenY: y,
      getZoom: async () => map.getZoom(),
      queryFeatures: async (layers, radius) =>
        map.queryRenderedFeatures(
          [
            [x - radius, y - radius],
            [x + radius, y + radius],
          ],
          { layers },
        ),
    });
  });
}
