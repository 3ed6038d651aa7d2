import 'maplibre-gl/dist/maplibre-gl.css';
import './mapLibreControls.css';

import { Map as MapLibreMap, NavigationControl, ScaleControl } from 'maplibre-gl';
import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';

import { MAP_FLIGHT_DURATION_MS, MAP_MAX_ZOOM, type MapViewProps } from '@/services/mapView';

import { applyMapStyle, toMapLibreStyle } from './mapLibreStyle';
import { subscribeToPresses } from './subscribeToPresses';

/** The container exposes its map, so that end-to-end tests can query what is rendered. */
export type MapContainer = HTMLDivElement & { map?: MapLibreMap };

function createMap(container: MapContainer, props: MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: toMapLibreStyle(props.mapStyle),
    ...props.camera,
    interactive: props.isInteractive,
    maxZoom: MAP_MAX_ZOOM,
    maxPitch: 0,
    attributionControl: false,
  });
  if (props.isInteractive) {
    map.addControl(new ScaleControl(), 'top-left');
    map.addControl(new NavigationControl({ showZoom: false }), 'top-right');
  }
  container.map = map;
  return map;
}

/** The browser's stand-in for the Mapbox view. */
export function MapLibreView(props: MapViewProps): ReactElement {
  const { mapStyle, camera, isInteractive, ornamentInsets } = props;
  const containerRef = useRef<MapContainer>(null);
  const propsRef = useRef(props);
  const appliedStyleRef = useRef(mapStyle);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const map = createMap(containerRef.current!, propsRef.current);
    subscribeToPresses(map, () => propsRef.current);
    map.once('style.load', () => setLoadedMap(map));
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (!loadedMap) return;
    applyMapStyle(loadedMap, mapStyle, appliedStyleRef.current);
    appliedStyleRef.current = mapStyle;
  }, [loadedMap, mapStyle]);

  useEffect(() => {
    loadedMap?.easeTo({ ...camera, bearing: 0, duration: MAP_FLIGHT_DURATION_MS });
  }, [loadedMap, camera]);

  const style = {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    '--scale-bar-top': `${ornamentInsets?.top ?? 0}px`,
    '--compass-top': `${ornamentInsets?.compassTop ?? 0}px`,
  } as CSSProperties;
  return <div ref={containerRef} data-testid={isInteractive ? 'map' : 'mini-map'} style={style} />;
}
