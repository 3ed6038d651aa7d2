import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';

import { toGeoPosition } from '@/domain/geodesy';
import { MAP_FLIGHT_DURATION_MS, MAP_MAX_ZOOM, type MapCamera } from '@/services/mapView';

function toCameraStop({ center, zoom }: MapCamera): CameraStop {
  return { centerCoordinate: toGeoPosition(center), zoomLevel: zoom, heading: 0 };
}

export function MapboxCamera({ camera }: { camera: MapCamera }): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initial] = useState(() => ({ camera, stop: toCameraStop(camera) }));

  useEffect(() => {
    if (camera === initial.camera) return;
    cameraRef.current?.setCamera({
      ...toCameraStop(camera),
      animationMode: 'flyTo',
      animationDuration: MAP_FLIGHT_DURATION_MS,
    });
  }, [camera, initial]);

  return <Camera ref={cameraRef} defaultSettings={initial.stop} maxZoomLevel={MAP_MAX_ZOOM} />;
}
