import { Style } from '@rnmapbox/maps';
import { memo, type ComponentProps, type ReactElement } from 'react';

import type { MapStyle, StyleLayer, StyleSource } from '@/services/mapView';

/** The library's type requires keys that the style specification makes optional. */
type StyleJson = ComponentProps<typeof Style>['json'];

const MapboxSource = memo(function MapboxSource(props: {
  id: string;
  source: StyleSource;
}): ReactElement {
  return <Style json={{ sources: { [props.id]: props.source } } as StyleJson} />;
});

const MapboxLayer = memo(function MapboxLayer({ layer }: { layer: StyleLayer }): ReactElement {
  return <Style json={{ layers: [layer] } as StyleJson} />;
});

/**
 * Adds `mapStyle` to the enclosing map. Mapbox puts a newly mounted layer on top of all others,
 * so each layer's key includes the ids below it: a change of order remounts the layers above it.
 * Sources keep a fixed order and stay mounted, so that their files are not read again.
 */
export function MapboxStyle({ mapStyle }: { mapStyle: MapStyle }): ReactElement {
  const sourceIds = Object.keys(mapStyle.sources).sort();
  const layerIds = mapStyle.layers.map(({ id }) => id);
  return (
    <>
      {sourceIds.map((id) => (
        <MapboxSource key={id} id={id} source={mapStyle.sources[id]!} />
      ))}
      {mapStyle.layers.map((layer, index) => (
        <MapboxLayer key={layerIds.slice(0, index + 1).join()} layer={layer} />
      ))}
    </>
  );
}
