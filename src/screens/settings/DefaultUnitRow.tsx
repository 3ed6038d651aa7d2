import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/MenuRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { VolumeUnit } from '@/domain/volume';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useToast } from '@/hooks/useFeedback';
import { useVolumeUnit } from '@/hooks/useVolumeUnit';

const UNIT_OPTIONS = [
  { value: 'm3', label: 'm³' },
  { value: 'ster', label: 'ster' },
] as const;

export function DefaultUnitRow(): ReactElement {
  const account = useAccountStore();
  const volumeUnit = useVolumeUnit();
  const toast = useToast();

  function changeUnit(unit: VolumeUnit): void {
    account
      .setVolumeUnit(unit)
      .catch((error: unknown) => toast.showError('Could not save the unit.', error));
  }

  return (
    <MenuRow
      title="Default unit"
      icon="cube-outline"
      tone="blue"
      accessory={
        <View style={styles.control}>
          <SegmentedControl options={UNIT_OPTIONS} value={volumeUnit} onChange={changeUnit} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ control: { width: 112 } });
