import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Divider } from '@/components/Card';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { formatCount, joinLabels } from '@/domain/format';
import { formatArea, formatDistance } from '@/domain/geodesy';
import { useLayers } from '@/hooks/useLayers';
import { getFolderPath } from '@/layers/layerFolders';
import type { FeatureListItem, Layer } from '@/layers/layerTypes';

import { FEATURE_ICONS, getFeatureTitle } from '../featureKinds';
import { indexFeatures, searchFeatures, type SearchableFeature } from './featureSearch';

type IndexState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; index: SearchableFeature[] };

interface FeatureListSheetProps {
  layer: Layer;
  onSelect: (featureId: number) => void;
  onClose: () => void;
}

function useFeatureIndex(layerId: string): IndexState {
  const listFeatures = useLayers('listFeatures');
  const [state, setState] = useState<IndexState>({ status: 'loading' });
  useEffect(() => {
    listFeatures(layerId).then(
      (features) => setState({ status: 'loaded', index: indexFeatures(features) }),
      () => setState({ status: 'failed' }),
    );
  }, [listFeatures, layerId]);
  return state;
}

function describeFeature(layer: Layer, feature: FeatureListItem): string {
  return joinLabels(
    feature.kind === 'polygon' && formatArea(feature.areaM2),
    feature.kind === 'line' && formatDistance(feature.lengthM),
    getFolderPath(layer, feature.folder).at(-1),
  );
}

export function FeatureListSheet(props: FeatureListSheetProps): ReactElement {
  const { layer, onSelect, onClose } = props;
  const state = useFeatureIndex(layer.id);
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => (state.status === 'loaded' ? searchFeatures(state.index, searchText) : []),
    [state, searchText],
  );

  return (
    <Sheet
      isVisible
      title={layer.settings.name}
      subtitle={state.status === 'loaded' ? formatCount(matches.length, 'feature') : undefined}
      onClose={onClose}
      style={styles.sheet}
    >
      <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
      {state.status === 'loading' && <LoadingState message="Reading the layer…" />}
      {state.status === 'failed' && (
        <Notice tone="red" message="This layer cannot be read. Import its file again." />
      )}
      {state.status === 'loaded' && (
        <FlatList
          data={matches}
          keyExtractor={({ id }) => String(id)}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title="No feature has this name"
              action={{ label: 'Show all', onPress: () => setSearchText('') }}
            />
          }
          renderItem={({ item }) => (
            <MenuRow
              icon={FEATURE_ICONS[item.kind]}
              title={getFeatureTitle(item)}
              subtitle={describeFeature(layer, item)}
              onPress={() => onSelect(item.id)}
            />
          )}
        />
      )}
    </Sheet>
  );
}

// A fixed height keeps the search field still while the results change.
const styles = StyleSheet.create({ sheet: { flex: 1 } });
