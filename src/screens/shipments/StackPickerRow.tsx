import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StackRow } from '@/components/StackRow';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { COLORS, RADIUS } from '@/constants/theme';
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
  const checkbox = isChosen ? (
    <Icon name="checkbox" size={26} />
  ) : (
    <Icon name="square-outline" size={26} color={COLORS.textSecondary} />
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={`Stack ${stack.number}, compartment ${compartmentCode}, ${formatVolume(stack.volumeM3)} m³`}
      aria-checked={isChosen}
      // Not `disabled`, which would dim the text that says where the stack is.
      aria-disabled={isLocked}
      onPress={isLocked ? undefined : onToggle}
    >
      <StackRow
        stack={stack}
        badge={isLocked ? <Tag tone="neutral" icon="lock-closed" label="Shipped" /> : checkbox}
      >
        <OtherShipmentText shipment={otherShipment} />
      </StackRow>
      {isChosen && <View style={styles.outline} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: COLORS.primary,
  },
});
