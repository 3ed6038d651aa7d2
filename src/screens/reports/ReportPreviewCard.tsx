import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { formatCount } from '@/domain/format';
import type { ReportPreview } from '@/reports/reportPreview';
import type { Report } from '@/reports/reportTable';

import { VolumeChart } from './VolumeChart';

interface ReportPreviewCardProps {
  report: Report;
  preview: ReportPreview;
  description: string;
}

export function ReportPreviewCard({
  report,
  preview,
  description,
}: ReportPreviewCardProps): ReactElement {
  return (
    <Card
      title={preview.chartTitle}
      accessory={<Tag tone="green" label={formatCount(preview.rowCount, 'row')} />}
    >
      <VolumeChart bars={preview.bars} />
      {report.notes.map((note) => (
        <Notice key={note} tone="amber" message={note} />
      ))}
      <Divider />
      <AppText variant="secondary">{description}</AppText>
    </Card>
  );
}
