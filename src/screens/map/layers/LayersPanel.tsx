import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DividedRows } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SheetBody } from '@/components/SheetBody';
import { useToast } from '@/hooks/useFeedback';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayers, useLayerSelector } from '@/hooks/useLayers';

import { ImportProgressCard } from '../import/ImportProgressCard';
import { usePickLayerFile } from '../import/usePickLayerFile';
import { MapPanel } from '../MapPanel';
import { BaseMapChips } from './BaseMapChips';
import { LayerRow, UnreadableLayerRow } from './LayerRow';

interface LayersPanelProps {
  onOpenSettings: (layerId: string) => void;
  onClose: () => void;
}

export function LayersPanel({ onOpenSettings, onClose }: LayersPanelProps): ReactElement {
  const layers = useLayers('layers');
  const unreadableLayers = useLayers('unreadableLayers');
  const isImporting = useLayerSelector(({ importState }) => importState.status === 'importing');
  const isLoaded = useLayers('isLoaded');
  const loadLayers = useLayers('loadLayers');
  const toast = useToast();
  const isOnline = useIsOnline();
  const pickLayerFile = usePickLayerFile();
  const isEmpty = layers.length + unreadableLayers.length === 0;

  function retryLoading(): void {
    loadLayers().catch((error: unknown) => toast.showError('They cannot be read.', error));
  }

  return (
    <MapPanel title="Layers" accessory={<BaseMapChips />} onClose={onClose}>
      <ImportProgressCard />
      <SheetBody>
        {!isOnline && (
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            message="No signal. Your layers and stacks still show. The base map shows only where you have viewed it before."
          />
        )}
        {!isLoaded && (
          <Notice
            tone="amber"
            message="Your layers have not been loaded."
            action={{ label: 'Try again', onPress: retryLoading }}
          />
        )}
        {!isEmpty && (
          <DividedRows>
            {layers.map((layer) => (
              <LayerRow
                key={layer.id}
                layer={layer}
                onOpenSettings={() => onOpenSettings(layer.id)}
              />
            ))}
            {unreadableLayers.map((layer) => (
              <UnreadableLayerRow key={layer.id} {...layer} />
            ))}
          </DividedRows>
        )}
        {isLoaded && isEmpty && !isImporting && (
          <EmptyState
            icon="layers-outline"
            title="No layers yet"
            message="Import a KML or KMZ file of compartments, roads or a plan. It stays on this phone."
          />
        )}
      </SheetBody>
      <Button label="Import layer" icon="add" isDisabled={isImporting} onPress={pickLayerFile} />
    </MapPanel>
  );
}
