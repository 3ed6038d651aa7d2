import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { Toggle } from '@/components/Toggle';
import { COLORS, SPACING } from '@/constants/theme';
import { formatCount, joinLabels } from '@/domain/format';
import { getFolderPath, getHiddenFolders } from '@/layers/layerFolders';
import type { Layer, LayerFolder } from '@/layers/layerTypes';

import { MapPanel } from '../MapPanel';
import { useLayerActions } from './useLayerActions';

const MAX_INDENT_LEVELS = 4;

interface FoldersPanelProps {
  layer: Layer;
  onBack: () => void;
  onClose: () => void;
}

export function FoldersPanel({ layer, onBack, onClose }: FoldersPanelProps): ReactElement {
  const { toggleFolder } = useLayerActions(layer.id);
  const { folders } = layer.content;
  const { name: layerName, disabledFolders } = layer.settings;
  const hiddenFolders = getHiddenFolders(folders, disabledFolders);

  function renderFolder({ item, index }: { item: LayerFolder; index: number }): ReactElement {
    const name = item.name || 'Unnamed folder';
    const depth = Math.min(getFolderPath(layer, item.parent).length, MAX_INDENT_LEVELS);
    const isHidden = hiddenFolders.has(index);
    return (
      <View style={[styles.row, { paddingLeft: depth * SPACING.lg }]}>
        <Icon
          name={isHidden ? 'folder-outline' : 'folder-open'}
          color={isHidden ? COLORS.textSecondary : COLORS.primary}
        />
        <MenuRow
          title={name}
          subtitle={joinLabels(
            formatCount(item.itemCount, 'item'),
            hiddenFolders.has(item.parent) && 'in a hidden folder',
          )}
          accessory={
            <Toggle
              label={`Show ${name}`}
              isOn={!disabledFolders.includes(index)}
              onChange={(isOn) => toggleFolder(index, isOn)}
            />
          }
          style={styles.content}
        />
      </View>
    );
  }

  return (
    <MapPanel title="Folders" subtitle={layerName} onBack={onBack} onClose={onClose}>
      <FlatList data={folders} renderItem={renderFolder} ItemSeparatorComponent={Divider} />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
});
