import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { COLORS } from '@/constants/theme';

interface LayerOrderRowProps {
  /** 0 for the top layer. */
  index: number;
  layerCount: number;
  onMove: (targetIndex: number) => void;
}

export function LayerOrderRow({ index, layerCount, onMove }: LayerOrderRowProps): ReactElement {
  return (
    <MenuRow
      icon="layers-outline"
      title="Order"
      subtitle={`${index + 1} of ${layerCount}, from the top`}
      accessory={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label="Move up"
            color={COLORS.primary}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            color={COLORS.primary}
            isDisabled={index === layerCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
