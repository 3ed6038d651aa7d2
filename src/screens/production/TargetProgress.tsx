import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { TONES } from '@/constants/theme';
import { formatNumber } from '@/domain/format';
import type { ProductionProgress } from '@/domain/production/productionProgress';

export function TargetProgressBar({ progress }: { progress: ProductionProgress }): ReactElement {
  return (
    <ProgressBar
      fraction={progress.ratio}
      label="Production against the target"
      color={progress.remainingM3 < 0 ? TONES.amber.foreground : undefined}
    />
  );
}

export function TargetTag({
  progress,
}: {
  progress: ProductionProgress | undefined;
}): ReactElement {
  if (!progress) return <Tag label="No target" tone="neutral" />;
  if (progress.remainingM3 < 0) return <Tag label="Above target" tone="amber" icon="arrow-up" />;
  if (progress.remainingM3 === 0) return <Tag label="Reached" tone="green" icon="checkmark" />;
  return <Tag label={`${formatNumber(progress.percent)}%`} tone="green" />;
}
