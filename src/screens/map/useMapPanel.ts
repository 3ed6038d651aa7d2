import { useRef, useState } from 'react';

import { useToast } from '@/hooks/useFeedback';
import { useLayers } from '@/hooks/useLayers';
import type { MapPress } from '@/services/mapView';

import { findPressTarget } from './findPressTarget';
import type { MapPanelState } from './mapPanelState';
import type { MapCameraControls } from './useMapCamera';
import { useOpenMarker } from './useOpenMarker';

const CLUSTER_ZOOM_STEP = 2;

interface MapPanelControls {
  panel: MapPanelState | null;
  setPanel(panel: MapPanelState | null): void;
  handlePress(press: MapPress): void;
  /** Flies to a feature and opens its panel. */
  showFeature(reference: { layerId: string; featureId: number }): void;
}

/** Holds the open panel, and turns taps on the map into panels, navigation or camera moves. */
export function useMapPanel(cameraControls: MapCameraControls): MapPanelControls {
  const toast = useToast();
  const openMarker = useOpenMarker();
  const layers = useLayers('layers');
  const readFeature = useLayers('readFeature');
  const [panel, setPanel] = useState<MapPanelState | null>(null);
  const latestPressRef = useRef<MapPress>(null);

  async function followPress(press: MapPress): Promise<void> {
    latestPressRef.current = press;
    const [target, zoom] = await Promise.all([
      findPressTarget(press, { layers, readFeature }),
      press.getZoom(),
    ]);
    if (press !== latestPressRef.current) return;

    if (target === null) {
      setPanel(null);
    } else if (target.type === 'cluster') {
      setPanel(null);
      cameraControls.centerOn(target.coordinates, zoom + CLUSTER_ZOOM_STEP);
    } else if (target.type === 'markers' && target.markers.length === 1) {
      openMarker(target.markers[0]!);
    } else {
      setPanel(target);
      const isCovered = press.screenY > cameraControls.uncoveredHeight;
      if (isCovered) cameraControls.centerAbovePanel(press.coordinates, zoom);
    }
  }

  async function openFeature(layerId: string, featureId: number): Promise<void> {
    const feature = await readFeature(layerId, featureId);
    setPanel({ type: 'feature', layerId, feature });
    cameraControls.fitAbovePanel(feature.bounds);
  }

  function reportFailure(error: unknown): void {
    toast.showError('This feature could not be read.', error);
  }

  return {
    panel,
    setPanel,
    handlePress: (press) => void followPress(press).catch(reportFailure),
    showFeature: ({ layerId, featureId }) =>
      void openFeature(layerId, featureId).catch(reportFailure),
  };
}
