import { useEffect, useState } from 'react';

import type { Coordinates } from '@/domain/records';
import type { ContainingFeature } from '@/layers/layerTypes';

import { useLayers } from './useLayers';

/**
 * Returns the smallest visible polygon around `coordinates`. While a query runs, it returns the
 * previous answer, so that text does not flicker with each GPS fix.
 */
export function useContainingFeature(coordinates: Coordinates | null): ContainingFeature | null {
  const layers = useLayers('layers');
  const findContainingFeature = useLayers('findContainingFeature');
  const [feature, setFeature] = useState<ContainingFeature | null>(null);
  const lat = coordinates?.lat;
  const lng = coordinates?.lng;

  useEffect(() => {
    if (lat === undefined || lng === undefined) return undefined;
    let isCurrent = true;
    void findContainingFeature({ lat, lng })
      // A layer that was removed during the query has no files left.
      .catch(() => null)
      .then((result) => isCurrent && setFeature(result));
    return () => {
      isCurrent = false;
    };
  }, [findContainingFeature, layers, lat, lng]);

  return coordinates && feature;
}
