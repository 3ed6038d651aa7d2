import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button, ButtonRow } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { SheetBody } from '@/components/SheetBody';
import { useLayers } from '@/hooks/useLayers';
import type { ImportState, Layer } from '@/layers/layerTypes';

import { MapPanel } from '../MapPanel';
import { ImportSummaryPanel } from './ImportSummaryPanel';
import { usePickLayerFile } from './usePickLayerFile';

interface ImportOutcomePanelProps {
  onImported: (layer: Layer) => void;
  onOpenSettings: (layerId: string) => void;
}

/** Returns whether the import has a question or a result for the user. */
export function needsAttention({ status }: ImportState): boolean {
  return status !== 'idle' && status !== 'importing';
}

export function ImportOutcomePanel(props: ImportOutcomePanelProps): ReactElement | null {
  const importState = useLayers('importState');
  const layers = useLayers('layers');
  const resolveNameConflict = useLayers('resolveNameConflict');
  const cancelImport = useLayers('cancelImport');
  const dismissImportResult = useLayers('dismissImportResult');
  const pickLayerFile = usePickLayerFile();

  switch (importState.status) {
    case 'idle':
    case 'importing':
      return null;
    case 'nameConflict':
      return (
        <MapPanel
          title="Layer already exists"
          subtitle={importState.fileName}
          leading={<IconTile icon="copy-outline" tone="amber" />}
          onClose={cancelImport}
        >
          <SheetBody>
            <AppText>
              Replace “{importState.layerName}” with this file and keep its settings, or add the
              file as a second layer?
            </AppText>
          </SheetBody>
          <ButtonRow>
            <Button
              label="Keep both"
              variant="secondary"
              onPress={() => resolveNameConflict('keepBoth')}
            />
            <Button label="Replace" onPress={() => resolveNameConflict('replace')} />
          </ButtonRow>
        </MapPanel>
      );
    case 'failed':
      return (
        <MapPanel
          title="Not imported"
          subtitle={importState.fileName}
          leading={<IconTile icon="document-outline" tone="red" />}
          onClose={dismissImportResult}
        >
          <SheetBody>
            <Notice tone="red" message={importState.message} />
          </SheetBody>
          <Button label="Choose another file" onPress={pickLayerFile} />
        </MapPanel>
      );
    case 'imported': {
      const layer = layers.find(({ id }) => id === importState.layerId);
      if (!layer) return null;
      return (
        <ImportSummaryPanel
          key={layer.id}
          layer={layer}
          onShown={() => props.onImported(layer)}
          onOpenSettings={() => {
            dismissImportResult();
            props.onOpenSettings(layer.id);
          }}
          onClose={dismissImportResult}
        />
      );
    }
  }
}
