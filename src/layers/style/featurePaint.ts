import type { FeatureKind, FeatureStyle, Layer, LayerSettings } from '@/layers/layerTypes';

import { DEFAULT_FEATURE_COLORS } from './mapColors';
import type { Expression } from './styleParts';

const DEFAULT_FILL_OPACITY = 0.14;
const DEFAULT_OUTLINE_WIDTH = 1.8;
const DEFAULT_LINE_WIDTH = 3;
/** GIS exports often have widths of 0 to 0.5, which Google Earth draws one pixel wide. */
const MIN_STROKE_WIDTH = 1;

export interface StrokePaint {
  color: string;
  opacity: number;
  width: number;
}

interface FeaturePaint {
  fill: { color: string; opacity: number };
  outline: StrokePaint;
  line: StrokePaint;
  point: { color: string; opacity: number };
}

/** Completes a file's style with the defaults, and applies the user's colour and opacity. */
export function resolveFeaturePaint(style: FeatureStyle, settings: LayerSettings): FeaturePaint {
  const { colorOverride, opacity } = settings;
  const strokeOpacity = (style.strokeOpacity ?? 1) * opacity;
  return {
    fill: {
      color: colorOverride ?? style.fill ?? style.stroke ?? DEFAULT_FEATURE_COLORS.polygon,
      opacity: (style.fillOpacity ?? DEFAULT_FILL_OPACITY) * opacity,
    },
    outline: {
      color: colorOverride ?? style.stroke ?? style.fill ?? DEFAULT_FEATURE_COLORS.polygon,
      opacity: style.hasOutline === false ? 0 : strokeOpacity,
      width: Math.max(style.strokeWidth ?? DEFAULT_OUTLINE_WIDTH, MIN_STROKE_WIDTH),
    },
    line: {
      color: colorOverride ?? style.stroke ?? DEFAULT_FEATURE_COLORS.line,
      opacity: strokeOpacity,
      width: Math.max(style.strokeWidth ?? DEFAULT_LINE_WIDTH, MIN_STROKE_WIDTH),
    },
    point: {
      color: colorOverride ?? style.pointColor ?? DEFAULT_FEATURE_COLORS.point,
      opacity: style.hasIcon === false ? 0 : opacity,
    },
  };
}

/**
 * Returns a paint value that gives each feature `getValue(paints[feature.style])`: a constant if
 * all are equal. Renderers evaluate `step` by binary search, so thousands of styles stay quick.
 */
export function selectByStyle<Paint, Value extends string | number>(
  paints: readonly Paint[],
  getValue: (paint: Paint) => Value,
): Value | Expression {
  const values = paints.map(getValue);
  const steps = values.flatMap((value, index) =>
    index > 0 && value !== values[index - 1] ? [index, value] : [],
  );
  if (steps.length === 0) return values[0]!;
  return ['step', ['get', 'style'], values[0], ...steps] as Expression;
}

/** Returns the kind that most of the layer's features have, or `null` if it has only overlays. */
export function getMainKind({ content: { featureCounts } }: Layer): FeatureKind | null {
  const kinds: FeatureKind[] = ['polygon', 'line', 'point'];
  const mainKind = kinds.reduce((best, kind) =>
    featureCounts[kind] > featureCounts[best] ? kind : best,
  );
  return featureCounts[mainKind] > 0 ? mainKind : null;
}

export function getSwatchColor(layer: Layer): string {
  const defaultColor = DEFAULT_FEATURE_COLORS[getMainKind(layer) ?? 'polygon'];
  return layer.settings.colorOverride ?? layer.content.mainColor ?? defaultColor;
}
