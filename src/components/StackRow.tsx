import type { ReactElement, ReactNode } from 'react';

import { PRODUCT_LABELS, PRODUCT_TONES } from '@/constants/products';
import { formatVolume, joinLabels } from '@/domain/format';
import type { StackDescription, StackVolume } from '@/domain/records';
import { getVolumeInUnit } from '@/domain/volume';
import { useCompartments } from '@/hooks/useCompartments';
import { useVolumeUnit } from '@/hooks/useVolumeUnit';

import { Figure } from './Figure';
import { ListCard } from './ListCard';
import { PRODUCT_ICONS } from './productIcons';

interface StackRowProps {
  /** A stack or a shipment line. */
  stack: StackDescription & StackVolume;
  onPress?: () => void;
  /** Shown under the volume. */
  badge?: ReactNode;
  /** Shown under the description. */
  children?: ReactNode;
}

export function StackRow({ stack, onPress, badge, children }: StackRowProps): ReactElement {
  const compartments = useCompartments();
  const { volume, unitLabel } = getVolumeInUnit(stack, useVolumeUnit());
  const description = joinLabels(
    stack.species,
    PRODUCT_LABELS[stack.productType],
    compartments.getCode(stack.compartmentId),
  );
  return (
    <ListCard
      icon={PRODUCT_ICONS[stack.productType]}
      tone={PRODUCT_TONES[stack.productType]}
      title={stack.number}
      subtitle={description}
      accessibilityLabel={`Stack ${stack.number}, ${description}, ${formatVolume(volume)} ${unitLabel}`}
      onPress={onPress}
      accessory={
        <>
          <Figure value={formatVolume(volume)} unit={unitLabel} />
          {badge}
        </>
      }
    >
      {children}
    </ListCard>
  );
}
