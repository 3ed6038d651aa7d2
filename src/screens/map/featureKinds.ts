import type { IconName } from '@/components/Icon';
import type { FeatureKind, FeatureListItem } from '@/layers/layerTypes';

export const FEATURE_ICONS: Record<FeatureKind, IconName> = {
  polygon: { material: 'vector-polygon' },
  line: { material: 'vector-polyline' },
  point: { material: 'map-marker-multiple-outline' },
};

export const FEATURE_NOUNS: Record<FeatureKind, string> = {
  polygon: 'area',
  line: 'line',
  point: 'point',
};

export function getFeatureTitle({ name, kind }: FeatureListItem): string {
  return name || `Unnamed ${FEATURE_NOUNS[kind]}`;
}
