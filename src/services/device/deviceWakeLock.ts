import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../wakeLock';

/** Android rejects both calls once its activity is destroyed, and then holds no lock either. */
function ignoreMissingActivity(): void {}

export const deviceWakeLock: WakeLock = {
  acquire() {
    // The screen stays on until every tag is deactivated.
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};
