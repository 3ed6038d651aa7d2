import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTiles } from '@/components/ActionTiles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DividedRows } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { SheetBody } from '@/components/SheetBody';
import { SPACING } from '@/constants/theme';
import { formatCount, formatDate, joinLabels } from '@/domain/format';
import { useLayers } from '@/hooks/useLayers';
import type { Layer } from '@/layers/layerTypes';
import { getMainKind } from '@/layers/style/featurePaint';

import { FeatureListSheet } from '../features/FeatureListSheet';
import { ImportNotices } from '../import/ImportNotices';
import { MapPanel } from '../MapPanel';
import { LabelFieldRow } from './LabelFieldRow';
import { LayerColorPicker } from './LayerColorPicker';
import { LayerOrderRow } from './LayerOrderRow';
import { formatLayerSummary } from './layerTexts';
import { OpacitySlider } from './OpacitySlider';
import { RenameLayerSheet } from './RenameLayerSheet';
import { useLayerActions } from './useLayerActions';

interface LayerSettingsPanelProps {
  layer: Layer;
  onShowLayer: () => void;
  onShowFeature: (featureId: number) => void;
  onOpenFolders: () => void;
  onBack: () => void;
  onClose: () => void;
}

export function LayerSettingsPanel(props: LayerSettingsPanelProps): ReactElement {
  const { layer, onBack, onClose } = props;
  const { content, settings } = layer;
  const layers = useLayers('layers');
  const { changeSettings, moveToIndex, requestRemoval } = useLayerActions(layer.id);
  const [openSheet, setOpenSheet] = useState<'rename' | 'features' | null>(null);
  const index = layers.indexOf(layer);
  const hasFeatures = getMainKind(layer) !== null;
  const disabledCount = settings.disabledFolders.length;

  function revealLayer(): void {
    if (!settings.isVisible) changeSettings({ isVisible: true });
  }

  return (
    <MapPanel
      title={settings.name}
      subtitle={formatLayerSummary(layer)}
      onBack={onBack}
      onClose={onClose}
    >
      <SheetBody>
        <ActionTiles
          actions={[
            {
              label: 'Zoom to',
              icon: 'scan',
              tone: 'green',
              onPress() {
                revealLayer();
                props.onShowLayer();
              },
            },
            {
              label: 'Features',
              icon: 'list',
              tone: 'blue',
              isDisabled: !hasFeatures,
              onPress: () => setOpenSheet('features'),
            },
            {
              label: 'Rename',
              icon: 'create-outline',
              tone: 'violet',
              onPress: () => setOpenSheet('rename'),
            },
          ]}
        />
        <OpacitySlider
          opacity={settings.opacity}
          onChange={(opacity) => changeSettings({ opacity })}
        />
        {hasFeatures && (
          <View style={styles.section}>
            <AppText variant="label">Colour</AppText>
            <LayerColorPicker
              value={settings.colorOverride}
              onChange={(colorOverride) => changeSettings({ colorOverride })}
            />
          </View>
        )}
        <DividedRows>
          {content.labelFields.length > 0 && (
            <LabelFieldRow layer={layer} onChange={(labelKey) => changeSettings({ labelKey })} />
          )}
          {content.folders.length > 0 && (
            <MenuRow
              icon="folder-open-outline"
              title="Folders"
              subtitle={joinLabels(
                formatCount(content.folders.length, 'folder'),
                disabledCount > 0 && `${disabledCount} switched off`,
              )}
              onPress={props.onOpenFolders}
            />
          )}
          {layers.length > 1 && (
            <LayerOrderRow index={index} layerCount={layers.length} onMove={moveToIndex} />
          )}
        </DividedRows>
        <ImportNotices notices={content.notices} />
        <AppText variant="secondary">
          Imported from {layer.fileName} on {formatDate(layer.importedAt)}
        </AppText>
        <Button
          label="Remove layer"
          icon="trash-outline"
          variant="dangerText"
          onPress={() => requestRemoval(settings.name)}
        />
      </SheetBody>
      {openSheet === 'rename' && (
        <RenameLayerSheet
          currentName={settings.name}
          onRename={(name) => changeSettings({ name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'features' && (
        <FeatureListSheet
          layer={layer}
          onSelect={(featureId) => {
            setOpenSheet(null);
            revealLayer();
            props.onShowFeature(featureId);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
