import type { ReactElement } from 'react';

import { useLayers } from '@/hooks/useLayers';
import type { Bounds } from '@/layers/layerTypes';

import { FeaturePanel } from './features/FeaturePanel';
import { FoldersPanel } from './layers/FoldersPanel';
import { LayerSettingsPanel } from './layers/LayerSettingsPanel';
import { LayersPanel } from './layers/LayersPanel';
import type { MapPanelState } from './mapPanelState';
import { MarkersPanel } from './MarkersPanel';

interface MapPanelsProps {
  panel: MapPanelState;
  onChangePanel: (panel: MapPanelState | null) => void;
  onShowBounds: (bounds: Bounds) => void;
  onShowFeature: (reference: { layerId: string; featureId: number }) => void;
}

export function MapPanels(props: MapPanelsProps): ReactElement {
  const { panel, onChangePanel, onShowBounds, onShowFeature } = props;
  const layers = useLayers('layers');
  const onClose = (): void => onChangePanel(null);
  const openSettings = (layerId: string): void => onChangePanel({ type: 'layerSettings', layerId });

  if (panel.type === 'markers') return <MarkersPanel markers={panel.markers} onClose={onClose} />;

  const layer = layers.find(({ id }) => 'layerId' in panel && id === panel.layerId);
  if (panel.type === 'layers' || !layer) {
    return <LayersPanel onOpenSettings={openSettings} onClose={onClose} />;
  }
  switch (panel.type) {
    case 'feature':
      return <FeaturePanel layer={layer} feature={panel.feature} onClose={onClose} />;
    case 'layerFolders':
      return <FoldersPanel layer={layer} onBack={() => openSettings(layer.id)} onClose={onClose} />;
    case 'layerSettings':
      return (
        <LayerSettingsPanel
          layer={layer}
          onShowLayer={() => {
            onClose();
            onShowBounds(layer.content.bounds);
          }}
          onShowFeature={(featureId) => onShowFeature({ layerId: layer.id, featureId })}
          onOpenFolders={() => onChangePanel({ type: 'layerFolders', layerId: layer.id })}
          onBack={() => onChangePanel({ type: 'layers' })}
          onClose={onClose}
        />
      );
  }
}
