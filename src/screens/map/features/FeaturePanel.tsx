import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button, ButtonRow } from '@/components/Button';
import { DividedRows } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { SheetBody } from '@/components/SheetBody';
import { StatBoxes } from '@/components/StatBoxes';
import { LIMITS } from '@/domain/limits';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useRecords } from '@/hooks/useRecords';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import { getFolderPath } from '@/layers/layerFolders';
import type { Layer, LayerFeature } from '@/layers/layerTypes';

import { getFeatureTitle } from '../featureKinds';
import { LayerSwatch } from '../layers/LayerSwatch';
import { MapPanel } from '../MapPanel';
import { listFeatureStats } from './featureStats';

interface FeaturePanelProps {
  layer: Layer;
  feature: LayerFeature;
  onClose: () => void;
}

export function FeaturePanel({ layer, feature, onClose }: FeaturePanelProps): ReactElement {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const stacks = useValueWhileFocused(useRecords('stacks'));
  const stats = useMemo(() => listFeatureStats(feature, stacks), [feature, stacks]);
  const { name, kind, attributes, description } = feature;

  function createStack(): void {
    const isValidCode = name !== '' && name.length <= LIMITS.maxCodeLength;
    navigation.navigate('StackEditor', isValidCode ? { compartmentCode: name } : undefined);
  }

  const navigateButton = (
    <Button
      label="Navigate"
      icon="navigate-outline"
      variant={kind === 'polygon' ? 'secondary' : 'primary'}
      onPress={() => openDirections(feature.anchor)}
    />
  );
  return (
    <MapPanel
      title={getFeatureTitle(feature)}
      subtitle={[layer.settings.name, ...getFolderPath(layer, feature.folder)].join(' › ')}
      leading={<LayerSwatch layer={layer} kind={kind} />}
      onClose={onClose}
    >
      <SheetBody key={`${layer.id}/${feature.id}`}>
        <StatBoxes stats={stats} />
        {description !== '' && <AppText selectable>{description}</AppText>}
        {attributes.length > 0 && (
          <DividedRows>
            {attributes.map((attribute, index) => (
              <DetailRow key={index} label={attribute.name} value={attribute.value || '—'} />
            ))}
          </DividedRows>
        )}
      </SheetBody>
      {kind === 'polygon' ? (
        <ButtonRow>
          {navigateButton}
          <Button label="New stack" icon="add" onPress={createStack} />
        </ButtonRow>
      ) : (
        navigateButton
      )}
    </MapPanel>
  );
}
