import { useMemo } from 'react';

import type { Position } from '@/domain/records';
import { useBaseMap, useLayers } from '@/hooks/useLayers';
import { useRecords } from '@/hooks/useRecords';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import type { FeatureGeometry } from '@/layers/layerTypes';
import { buildGroundStyle } from '@/layers/style/groundStyle';
import { buildFieldPointStyle, buildStackStyle } from '@/layers/style/markerStyle';
import { mergeStyles } from '@/layers/style/styleParts';
import { buildUserPositionStyle } from '@/layers/style/userPositionStyle';
import type { MapStyle } from '@/services/mapView';

/** Each part is rebuilt only when its input changes: a GPS fix does not touch the stacks. */
export function useMapStyle(
  userPosition: Position | null,
  selectedGeometries: readonly FeatureGeometry[] | undefined,
): MapStyle {
  const { baseMap } = useBaseMap();
  const layers = useLayers('layers');
  const stacks = useValueWhileFocused(useRecords('stacks'));
  const assignments = useValueWhileFocused(useStackAssignments());
  const fieldPoints = useRecords('fieldPoints');

  const groundStyle = useMemo(
    () => buildGroundStyle({ baseMap, layers, selectedGeometries }),
    [baseMap, layers, selectedGeometries],
  );
  const fieldPointStyle = useMemo(() => buildFieldPointStyle(fieldPoints), [fieldPoints]);
  const stackStyle = useMemo(
    () => buildStackStyle(stacks, (stackId) => assignments.has(stackId)),
    [stacks, assignments],
  );
  return useMemo(
    () =>
      mergeStyles([groundStyle, buildUserPositionStyle(userPosition), fieldPointStyle, stackStyle]),
    [groundStyle, fieldPointStyle, stackStyle, userPosition],
  );
}
