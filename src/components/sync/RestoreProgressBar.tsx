import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { COLORS, TONES } from '@/constants/theme';
import { formatCount, formatNumber } from '@/domain/format';
import type { RestoreProgress } from '@/sync/pullChanges';

export function RestoreProgressBar({ downloadedCount, totalCount }: RestoreProgress): ReactElement {
  return (
    <>
      <ProgressBar
        label="Records downloaded"
        fraction={totalCount === 0 ? 1 : downloadedCount / totalCount}
        color={TONES.blue.foreground}
        trackColor={COLORS.surface}
      />
      <AppText variant="caption" color={TONES.blue.foreground}>
        {`${formatNumber(downloadedCount)} of ${formatCount(totalCount, 'record')}`}
      </AppText>
    </>
  );
}
