import { useState } from 'react';

import type { Coordinates } from '@/domain/records';
import { useLayers } from '@/hooks/useLayers';
import { useRecords } from '@/hooks/useRecords';
import type { Bounds } from '@/layers/layerTypes';
import {
  centerCamera,
  fitCamera,
  getPositionBounds,
  type Viewport,
} from '@/layers/style/mapCamera';
import type { MapCamera } from '@/services/mapView';

import { getDetailPanelHeight } from './panelHeights';

const OVERVIEW_CAMERA: MapCamera = { center: { lat: 46, lng: 20 }, zoom: 2.5 };

export interface MapCameraControls {
  camera: MapCamera;
  /** The height of the map that stays visible above a panel. */
  uncoveredHeight: number;
  centerOn(target: Coordinates, zoom: number): void;
  centerAbovePanel(target: Coordinates, zoom: number): void;
  fitBounds(bounds: Bounds): void;
  fitAbovePanel(bounds: Bounds): void;
}

/** Returns a function that finds the bounds of the stacks, the top layer or the field points. */
function useContentBounds(): () => Bounds | null {
  const stacks = useRecords('stacks');
  const fieldPoints = useRecords('fieldPoints');
  const layers = useLayers('layers');
  return () =>
    getPositionBounds(stacks.map(({ position }) => position)) ??
    layers.find(({ settings }) => settings.isVisible)?.content.bounds ??
    getPositionBounds(fieldPoints.map(({ position }) => position));
}

/**
 * Starts on the team's work, or else on the user, once the stored layers have loaded. After that
 * the camera moves only on request.
 */
export function useMapCamera(
  viewport: Viewport,
  userPosition: Coordinates | null,
): MapCameraControls {
  const getContentBounds = useContentBounds();
  const areLayersLoaded = useLayers('isLoaded');
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const panelViewport = { ...viewport, coveredBottom: getDetailPanelHeight(viewport) };

  if (!camera && areLayersLoaded) {
    const bounds = getContentBounds() ?? getPositionBounds([userPosition]);
    if (bounds) setCamera(fitCamera(bounds, viewport));
  }

  return {
    camera: camera ?? OVERVIEW_CAMERA,
    uncoveredHeight: viewport.height - panelViewport.coveredBottom,
    centerOn: ({ lat, lng }, zoom) => setCamera({ center: { lat, lng }, zoom }),
    centerAbovePanel: (target, zoom) => setCamera(centerCamera(target, zoom, panelViewport)),
    fitBounds: (bounds) => setCamera(fitCamera(bounds, viewport)),
    fitAbovePanel: (bounds) => setCamera(fitCamera(bounds, panelViewport)),
  };
}
