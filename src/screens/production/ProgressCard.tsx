import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { StatBoxes } from '@/components/StatBoxes';
import { formatNumber, formatVolume } from '@/domain/format';
import type { ProductionProgress } from '@/domain/production/productionProgress';

import { TargetProgressBar, TargetTag } from './TargetProgress';

export function ProgressCard({ progress }: { progress: ProductionProgress }): ReactElement {
  const { percent, remainingM3 } = progress;
  return (
    <Card title="Progress" accessory={remainingM3 <= 0 && <TargetTag progress={progress} />}>
      <TargetProgressBar progress={progress} />
      <StatBoxes
        stats={[
          { label: 'Of target', value: formatNumber(percent), unit: '%' },
          {
            label: remainingM3 < 0 ? 'Over by' : 'Remaining',
            value: formatVolume(Math.abs(remainingM3)),
            unit: 'm³',
          },
        ]}
      />
    </Card>
  );
}
