import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Tag } from '@/components/Tag';
import type { LocalRecord } from '@/domain/records';

import { KIND_LABELS } from './compartmentEditing';

const KIND_STYLES = {
  standing: { tone: 'green', icon: { material: 'pine-tree' } },
  harvested: { tone: 'amber', icon: { material: 'axe' } },
} as const;

interface CompartmentRowProps {
  compartment: LocalRecord<'compartments'>;
  onPress: () => void;
}

export function CompartmentRow({ compartment, onPress }: CompartmentRowProps): ReactElement {
  const { code, name, kind, syncState } = compartment;
  return (
    <ListCard
      {...KIND_STYLES[kind]}
      title={code}
      subtitle={name}
      accessibilityLabel={`Compartment ${code}`}
      onPress={onPress}
      accessory={
        <>
          <Tag label={KIND_LABELS[kind]} tone="neutral" />
          {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
        </>
      }
    />
  );
}
