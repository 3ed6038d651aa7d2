import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import type { TabRoutes } from '@/app/routes';
import type { Coordinates } from '@/domain/records';

/**
 * Calls `onRequest` once for each navigation to the Map tab with a `center`, a repeated one too.
 * The call happens while rendering, so that a new map starts there: it may only set state.
 */
export function useRouteCenter(onRequest: (center: Coordinates) => void): void {
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const [handledParams, setHandledParams] = useState<TabRoutes['Map']>();
  if (params?.center && params !== handledParams) {
    setHandledParams(params);
    onRequest(params.center);
  }
}
