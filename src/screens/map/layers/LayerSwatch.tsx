import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import type { FeatureKind, Layer } from '@/layers/layerTypes';
import { getMainKind, getSwatchColor } from '@/layers/style/featurePaint';
import { isLightColor, MAP_COLORS } from '@/layers/style/mapColors';

import { FEATURE_ICONS } from '../featureKinds';

/** The alpha suffix that turns a `#rrggbb` colour into its tint. */
const TINT_ALPHA = '22';

interface LayerSwatchProps {
  layer: Layer;
  /** By default, the kind that most of the layer's features have. */
  kind?: FeatureKind | null;
}

export function LayerSwatch({ layer, kind = getMainKind(layer) }: LayerSwatchProps): ReactElement {
  const color = getSwatchColor(layer);
  const background = isLightColor(color) ? MAP_COLORS.darkCasing : color + TINT_ALPHA;
  return (
    <IconTile
      icon={kind ? FEATURE_ICONS[kind] : 'image-outline'}
      tone={{ foreground: color, background }}
    />
  );
}
