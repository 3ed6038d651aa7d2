import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { TONES } from '@/constants/theme';
import type { ImportNotice } from '@/layers/layerTypes';

/** Lists what an import skipped or changed, and why. */
export function ImportNotices({ notices }: { notices: readonly ImportNotice[] }): ReactElement {
  return (
    <>
      {notices.map(({ code, message, examples, count }) => (
        <Notice key={code} tone="amber" message={message}>
          {examples.length > 0 && (
            <AppText variant="secondary" color={TONES.amber.foreground} numberOfLines={3}>
              {examples.join(', ') + (count > examples.length ? ', …' : '')}
            </AppText>
          )}
        </Notice>
      ))}
    </>
  );
}
