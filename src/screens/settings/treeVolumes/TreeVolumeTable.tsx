import type { ReactElement } from 'react';

import { RowCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { OwnerOnlyNotice } from '@/components/OwnerOnlyNotice';
import { ScrollBody } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { ALL_DIAMETER_CLASSES_CM, formatTreeVolume } from '@/domain/tally/treeVolumeForm';
import { useConversionFactors } from '@/hooks/useConversionFactors';

import { useCountedClasses } from './useCountedClasses';

/** A member's read-only view: the classes that have a volume or counted trees. */
export function TreeVolumeTable(): ReactElement {
  const { volumePerTreeByClass } = useConversionFactors();
  const countedClassesCm = useCountedClasses();
  const classesCm = ALL_DIAMETER_CLASSES_CM.filter(
    (classCm) => classCm in volumePerTreeByClass || countedClassesCm.has(classCm),
  );
  return (
    <ScrollBody>
      <OwnerOnlyNotice action="change these volumes" />
      {classesCm.length === 0 ? (
        <EmptyState
          icon={{ material: 'pine-tree' }}
          title="No tree volumes yet"
          message="You can already count trees. Their volume appears when the owner fills in this table."
        />
      ) : (
        <RowCard>
          {classesCm.map((classCm) => {
            const volumeM3 = volumePerTreeByClass[classCm];
            const value =
              volumeM3 === undefined ? (
                <Tag label="no factor" tone="amber" />
              ) : (
                `${formatTreeVolume(volumeM3)} m³`
              );
            return <DetailRow key={classCm} label={`${classCm} cm`} value={value} />;
          })}
        </RowCard>
      )}
    </ScrollBody>
  );
}
