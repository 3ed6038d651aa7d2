import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ActionTiles } from '@/components/ActionTiles';
import { AddPhotoSheet } from '@/components/photos/AddPhotoSheet';
import { AddToShipmentSheet } from '@/components/shipments/AddToShipmentSheet';
import { canEditRecord } from '@/domain/permissions';
import type { Stack } from '@/domain/records';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useTeam } from '@/hooks/useTeam';

export function StackActions({
  stack,
  isShipped,
}: {
  stack: Stack;
  isShipped: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { user } = useTeam();
  const openDirections = useOpenDirections();
  const [openSheet, setOpenSheet] = useState<'photo' | 'shipment' | null>(null);
  const { position } = stack;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <ActionTiles
        actions={[
          {
            label: 'Edit',
            icon: 'create-outline',
            tone: 'green',
            isDisabled: !canEditRecord(stack, user.id),
            onPress: () => navigation.navigate('StackEditor', { stackId: stack.id }),
          },
          {
            label: 'Add photo',
            icon: 'camera-outline',
            tone: 'green',
            onPress: () => setOpenSheet('photo'),
          },
          {
            label: 'Navigate',
            icon: 'navigate-outline',
            tone: 'blue',
            isDisabled: !position,
            onPress: () => position && openDirections(position),
          },
          {
            label: 'Add to shipment',
            icon: { material: 'truck-delivery-outline' },
            tone: 'amber',
            isDisabled: isShipped,
            onPress: () => setOpenSheet('shipment'),
          },
        ]}
      />
      <AddPhotoSheet
        recordType="stack"
        recordId={stack.id}
        isVisible={openSheet === 'photo'}
        onClose={closeSheet}
      />
      <AddToShipmentSheet stack={stack} isVisible={openSheet === 'shipment'} onClose={closeSheet} />
    </>
  );
}
