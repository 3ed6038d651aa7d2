import type { Connectivity } from '@/services/connectivity';
import type { Unsubscribe } from '@/services/subscription';

/** Calls `report` now, and after each of `eventNames` on `target`. */
function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  report: () => void,
): Unsubscribe {
  eventNames.forEach((name) => target.addEventListener(name, report));
  report();
  return () => eventNames.forEach((name) => target.removeEventListener(name, report));
}

/** Follows the browser's offline mode, which DevTools and Playwright can switch. */
export const browserConnectivity: Connectivity = {
  subscribeToNetwork: (listener) =>
    subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
};
