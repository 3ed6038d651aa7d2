import type { Coordinates } from '@/domain/records';

import { useToast } from './useFeedback';
import { useServices } from './useServices';

const DIRECTIONS_URL = 'https://www.google.com/maps/dir/?api=1&destination=';

/** Returns a function that opens Google Maps, or its web page, with a route to `destination`. */
export function useOpenDirections(): (destination: Coordinates) => void {
  const { linking } = useServices();
  const toast = useToast();
  return ({ lat, lng }) => {
    linking
      .openUrl(DIRECTIONS_URL + encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`))
      .catch((error: unknown) => toast.showError('Google Maps could not be opened.', error));
  };
}
