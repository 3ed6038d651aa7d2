import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StackRow } from '@/components/StackRow';
import { Touchable } from '@/components/Touchable';
import { COLORS, SPACING } from '@/constants/theme';
import { formatVolume } from '@/domain/format';
import type { Shipment, Stack } from '@/domain/records';
import { useCompartments } from '@/hooks/useCompartments';

import { OtherShipmentText } from './OtherShipmentText';

interface StackPickerRowProps {
  stack: Stack;
  isChosen: boolean;
  otherShipment: Shipment | undefined;
  onToggle: () => void;
}

export function StackPickerRow({
  stack,
  isChosen,
  otherShipment,
  onToggle,
}: StackPickerRowProps): ReactElement {
  const compartmentCode = useCompartments().getCode(stack.compartmentId);
  const isLocked = otherShipment !== undefined && !isChosen;
  const checkboxIcon = isChosen ? 'checkbox' : 'square-outline';
  return (
    <Touchable
      role="checkbox"
      aria-label={`Stack ${stack.number}, compartment ${compartmentCode}, ${formatVolume(stack.volumeM3)} m³`}
      aria-checked={isChosen}
      disabled={isLocked}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={isLocked ? 'lock-closed-outline' : checkboxIcon}
        size={28}
        color={isChosen ? COLORS.primary : COLORS.textSecondary}
      />
      <View style={styles.stack}>
        <StackRow stack={stack}>
          <OtherShipmentText shipment={otherShipment} />
        </StackRow>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { flex: 1 },
});
