import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/services/mapView';

/** Draws nothing. Tests read its props and send it presses through `mapQueries.ts`. */
export function FakeMapView({ isInteractive }: MapViewProps): ReactElement {
  return <View testID={isInteractive ? 'map' : 'mini-map'} />;
}
