import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Toggle } from '@/components/Toggle';
import { SPACING } from '@/constants/theme';
import type { Layer } from '@/layers/layerTypes';

import { LayerSwatch } from './LayerSwatch';
import { formatLayerSummary } from './layerTexts';
import { useLayerActions } from './useLayerActions';

interface LayerRowProps {
  layer: Layer;
  onOpenSettings: () => void;
}

export function LayerRow({ layer, onOpenSettings }: LayerRowProps): ReactElement {
  const { changeSettings } = useLayerActions(layer.id);
  const { name, isVisible } = layer.settings;
  return (
    <View style={styles.row}>
      <View style={!isVisible && styles.hiddenSwatch}>
        <LayerSwatch layer={layer} />
      </View>
      <MenuRow
        title={name}
        subtitle={formatLayerSummary(layer)}
        accessory={null}
        onPress={onOpenSettings}
        style={styles.texts}
      />
      <Toggle
        label={`Show ${name}`}
        isOn={isVisible}
        onChange={(isOn) => changeSettings({ isVisible: isOn })}
      />
      <IconButton
        icon="ellipsis-vertical"
        label={`Settings of ${name}`}
        onPress={onOpenSettings}
        style={styles.settingsButton}
      />
    </View>
  );
}

export function UnreadableLayerRow({ id, name }: { id: string; name: string }): ReactElement {
  const { requestRemoval } = useLayerActions(id);
  return (
    <MenuRow
      icon="warning-outline"
      tone="red"
      title={name}
      subtitle="Cannot be read. Remove it and import the file again."
      accessory={
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={() => requestRemoval(name)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hiddenSwatch: { opacity: 0.45 },
  texts: { flex: 1 },
  settingsButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
