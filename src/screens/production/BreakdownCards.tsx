import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card, DividedRows } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { MenuRow, type MenuRowProps } from '@/components/MenuRow';
import { PRODUCT_ICONS } from '@/components/productIcons';
import { PRODUCT_LABELS, PRODUCT_TONES } from '@/constants/products';
import { formatCount, formatVolume } from '@/domain/format';
import { calculateBreakdown } from '@/domain/production/productionProgress';
import type { Stack } from '@/domain/records';
import type { VolumeTotals } from '@/domain/volumeTotals';
import { useStackAssignments } from '@/hooks/useStackAssignments';

function BreakdownRow({
  totals,
  ...rowProps
}: MenuRowProps & { totals: VolumeTotals }): ReactElement {
  return (
    <MenuRow
      {...rowProps}
      subtitle={formatCount(totals.stackCount, 'stack')}
      accessory={<Figure value={formatVolume(totals.volumeM3)} unit="m³" />}
    />
  );
}

export function BreakdownCards({ stacks }: { stacks: readonly Stack[] }): ReactElement {
  const assignments = useStackAssignments();
  const { byProduct, byStatus } = useMemo(
    () => calculateBreakdown(stacks, assignments),
    [stacks, assignments],
  );
  if (stacks.length === 0) {
    return (
      <Card title="Nothing produced yet">
        <AppText variant="secondary">
          Each stack that you record in this compartment counts here, also after it is shipped.
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <Card title="By product">
        <DividedRows>
          {byProduct.map(({ productType, ...totals }) => (
            <BreakdownRow
              key={productType}
              title={PRODUCT_LABELS[productType]}
              icon={PRODUCT_ICONS[productType]}
              tone={PRODUCT_TONES[productType]}
              totals={totals}
            />
          ))}
        </DividedRows>
      </Card>
      <Card title="By status">
        <DividedRows>
          <BreakdownRow title="In stock" icon="layers-outline" totals={byStatus.inStock} />
          <BreakdownRow
            title="Shipped"
            icon={{ material: 'truck-outline' }}
            tone="blue"
            totals={byStatus.shipped}
          />
        </DividedRows>
      </Card>
    </>
  );
}
