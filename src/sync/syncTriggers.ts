import type { AppServices } from '@/services/appServices';
import type { CancelTimer } from '@/services/clock';
import type { Unsubscribe } from '@/services/subscription';

const POLL_INTERVAL_MS = 60_000;
/** The first save syncs at once. The saves within this time after it share one cycle. */
const SAVE_THROTTLE_MS = 5_000;

interface SyncTriggerOptions {
  services: Pick<AppServices, 'clock' | 'connectivity'>;
  /** While it returns `true`, only a reconnect or a return to the foreground triggers a cycle. */
  isSuspended(): boolean;
  onTrigger(): void;
}

/** Decides when a cycle starts without the user asking. Nothing triggers one while offline. */
interface SyncTriggers {
  start(): void;
  stop(): void;
  reportSave(): void;
  reportRetryDue(): void;
}

export function createSyncTriggers(options: SyncTriggerOptions): SyncTriggers {
  const { clock, connectivity } = options.services;
  let isOnline = false;
  let hasThrottledSave = false;
  let cancelPoll: CancelTimer | undefined;
  let cancelThrottle: CancelTimer | undefined;
  let subscriptions: Unsubscribe[] = [];

  function triggerIfOnline(): void {
    if (isOnline) options.onTrigger();
  }

  function triggerUnlessSuspended(): void {
    if (!options.isSuspended()) triggerIfOnline();
  }

  function schedulePoll(): void {
    cancelPoll = clock.startTimer(() => {
      schedulePoll();
      triggerUnlessSuspended();
    }, POLL_INTERVAL_MS);
  }

  function endThrottle(): void {
    cancelThrottle?.();
    cancelThrottle = undefined;
    if (hasThrottledSave) reportSave();
  }

  function reportSave(): void {
    hasThrottledSave = cancelThrottle !== undefined;
    if (hasThrottledSave || !isOnline) return;
    cancelThrottle = clock.startTimer(endThrottle, SAVE_THROTTLE_MS);
    triggerUnlessSuspended();
  }

  function handleNetworkChange(isOnlineNow: boolean): void {
    const isReconnect = isOnlineNow && !isOnline;
    isOnline = isOnlineNow;
    if (isReconnect) options.onTrigger();
  }

  function handleForegroundChange(isForeground: boolean): void {
    cancelPoll?.();
    if (isForeground) {
      schedulePoll();
      triggerIfOnline();
    } else {
      // Timers stop in the background, so a throttled save would wait until the app reopens.
      endThrottle();
    }
  }

  return {
    start() {
      subscriptions = [
        connectivity.subscribeToForeground(handleForegroundChange),
        connectivity.subscribeToNetwork(handleNetworkChange),
      ];
    },
    stop() {
      isOnline = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelPoll?.();
      cancelThrottle?.();
    },
    reportSave,
    reportRetryDue: triggerUnlessSuspended,
  };
}
