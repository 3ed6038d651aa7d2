import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { SheetBody } from '@/components/SheetBody';
import { StatBoxes, type Stat } from '@/components/StatBoxes';
import { formatCount, formatNumber } from '@/domain/format';
import type { Layer } from '@/layers/layerTypes';

import { listLayerParts } from '../layers/layerTexts';
import { MapPanel } from '../MapPanel';
import { ImportNotices } from './ImportNotices';

interface ImportSummaryPanelProps {
  layer: Layer;
  /** Called once, when the summary appears. */
  onShown: () => void;
  onOpenSettings: () => void;
  onClose: () => void;
}

export function ImportSummaryPanel(props: ImportSummaryPanelProps): ReactElement {
  const { layer, onOpenSettings, onClose } = props;
  const { notices } = layer.content;
  const handleShown = useEffectEvent(props.onShown);
  useEffect(() => handleShown(), []);

  const stats = listLayerParts(layer).map(({ count, noun, measure }): Stat =>
    measure
      ? { label: formatCount(count, noun), value: measure }
      : { label: `${noun}s`, value: formatNumber(count) },
  );
  return (
    <MapPanel
      title="Layer imported"
      subtitle={layer.settings.name}
      leading={<IconTile icon="checkmark-circle" />}
      onClose={onClose}
    >
      <SheetBody>
        <StatBoxes stats={stats} />
        <ImportNotices notices={notices} />
        {notices.length === 0 && (
          <Notice tone="green" icon="checkmark" message="Nothing in the file was skipped." />
        )}
        {layer.settings.disabledFolders.length > 0 && (
          <Notice
            tone="blue"
            message="Some folders are hidden. Switch them on in the layer’s settings."
          />
        )}
      </SheetBody>
      <ButtonRow>
        <Button label="Layer settings" variant="secondary" onPress={onOpenSettings} />
        <Button label="Done" onPress={onClose} />
      </ButtonRow>
    </MapPanel>
  );
}
