import { formatCount, joinLabels } from '@/domain/format';
import { formatArea, formatDistance } from '@/domain/geodesy';
import type { Layer } from '@/layers/layerTypes';

import { FEATURE_NOUNS } from '../featureKinds';

interface LayerPart {
  noun: string;
  count: number;
  /** The total area or length, with its unit. */
  measure?: string;
}

/** Returns the kinds of content that the layer has. */
export function listLayerParts({ content }: Layer): LayerPart[] {
  const { polygon, line, point } = content.featureCounts;
  const parts: LayerPart[] = [
    { noun: FEATURE_NOUNS.polygon, count: polygon, measure: formatArea(content.totalAreaM2) },
    { noun: FEATURE_NOUNS.line, count: line, measure: formatDistance(content.totalLengthM) },
    { noun: FEATURE_NOUNS.point, count: point },
    { noun: 'image', count: content.overlays.length },
  ];
  return parts.filter(({ count }) => count > 0);
}

/** Formats as "248 areas · 5,912 ha". */
export function formatLayerSummary(layer: Layer): string {
  return joinLabels(
    ...listLayerParts(layer).flatMap(({ noun, count, measure }) => [
      formatCount(count, noun),
      measure,
    ]),
  );
}
