import type { WakeLock } from '@/services/wakeLock';

export const browserWakeLock: WakeLock = {
  acquire() {
    // A browser refuses the lock when it is headless, hidden or saving power.
    const request = navigator.wakeLock.request('screen').catch(() => null);
    return () => void request.then((sentinel) => sentinel?.release());
  },
};
