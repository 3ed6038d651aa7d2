import { formatCoordinates } from '@/components/map/positionTexts';
import type { Stat } from '@/components/StatBoxes';
import { formatCount, formatVolume } from '@/domain/format';
import { formatArea, formatDistance } from '@/domain/geodesy';
import type { Stack } from '@/domain/records';
import { sumVolumes } from '@/domain/volume';
import type { LayerFeature } from '@/layers/layerTypes';

import { filterByPolygon } from './filterByPolygon';

export function listFeatureStats(feature: LayerFeature, stacks: readonly Stack[]): Stat[] {
  switch (feature.kind) {
    case 'point':
      return [{ label: 'Position', value: formatCoordinates(feature.anchor) }];
    case 'line':
      return [{ label: 'Length', value: formatDistance(feature.lengthM) }];
    case 'polygon': {
      const stacksInside = filterByPolygon(stacks, feature);
      return [
        { label: 'Area', value: formatArea(feature.areaM2) },
        { label: 'Perimeter', value: formatDistance(feature.perimeterM) },
        {
          label: formatCount(stacksInside.length, 'stack'),
          value: `${formatVolume(sumVolumes(stacksInside, ({ volumeM3 }) => volumeM3))} m³`,
        },
      ];
    }
  }
}
