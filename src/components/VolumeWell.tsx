import type { ReactElement } from 'react';

import { formatVolume } from '@/domain/format';
import type { StackVolume } from '@/domain/records';

import { HeaderFigure, HeaderWell } from './HeaderWell';

/** The header well that shows a volume in m³ and in ster. */
export function VolumeWell({ volumeM3, volumeSter }: StackVolume): ReactElement {
  return (
    <HeaderWell>
      <HeaderFigure label="Solid" value={formatVolume(volumeM3)} unit="m³" />
      <HeaderFigure label="Stacked" value={formatVolume(volumeSter)} unit="ster" />
    </HeaderWell>
  );
}
