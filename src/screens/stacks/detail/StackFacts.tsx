import type { ReactElement } from 'react';

import { RowCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Tag } from '@/components/Tag';
import { PRODUCT_LABELS } from '@/constants/products';
import { joinLabels } from '@/domain/format';
import type { Stack } from '@/domain/records';

export function StackFacts({
  stack,
  isShipped,
}: {
  stack: Stack;
  isShipped: boolean;
}): ReactElement {
  const { lengthM, widthM, heightM, m3PerSter } = stack;
  const isStacked = stack.productType !== 'log';
  return (
    <RowCard>
      <DetailRow
        label="Status"
        value={
          isShipped ? <Tag label="Shipped" tone="blue" /> : <Tag label="In stock" tone="green" />
        }
      />
      <DetailRow
        label="Species and product"
        value={joinLabels(stack.species, PRODUCT_LABELS[stack.productType])}
      />
      <DetailRow
        label="Material and class"
        value={joinLabels(stack.materialType, stack.qualityClass) || '—'}
      />
      {isStacked && (
        <DetailRow label="Dimensions" value={`${lengthM} × ${widthM} × ${heightM} m`} />
      )}
      {isStacked && <DetailRow label="Factor" value={`${m3PerSter} m³ per ster`} />}
    </RowCard>
  );
}
