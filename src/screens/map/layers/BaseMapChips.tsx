import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SPACING } from '@/constants/theme';
import { useToast } from '@/hooks/useFeedback';
import { useBaseMap } from '@/hooks/useLayers';
import type { BaseMap } from '@/layers/style/baseMapStyle';

const BASE_MAP_OPTIONS: { value: BaseMap; label: string }[] = [
  { value: 'terrain', label: 'Terrain' },
  { value: 'satellite', label: 'Satellite' },
];

export function BaseMapChips(): ReactElement {
  const { baseMap, selectBaseMap } = useBaseMap();
  const toast = useToast();
  return (
    <View style={styles.row}>
      {BASE_MAP_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === baseMap}
          onPress={() =>
            selectBaseMap(value).catch((error: unknown) =>
              toast.showError('The choice could not be saved.', error),
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.xs } });
