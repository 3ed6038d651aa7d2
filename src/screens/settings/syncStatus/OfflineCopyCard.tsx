import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { StatBoxes } from '@/components/StatBoxes';
import { formatNumber } from '@/domain/format';
import { useRecords } from '@/hooks/useRecords';

export function OfflineCopyCard(): ReactElement {
  const stats = [
    { label: 'Stacks', value: formatNumber(useRecords('stacks').length) },
    { label: 'Tallies', value: formatNumber(useRecords('tallies').length) },
    { label: 'Shipments', value: formatNumber(useRecords('shipments').length) },
  ];
  return (
    <Card title="Available offline">
      <StatBoxes stats={stats} />
    </Card>
  );
}
