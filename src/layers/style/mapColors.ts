import type { FeatureKind } from '@/layers/layerTypes';

export const MAP_COLORS = {
  land: '#E9F0E3',
  forest: '#D3E4C9',
  hillshade: '#33502F',
  contour: '#A08C62',
  water: '#A5CDE8',
  road: '#FFFFFF',
  roadCasing: '#B4B9AC',
  track: '#8A7A5C',
  building: '#D2D3C8',
  satelliteBackground: '#39463A',
  halo: '#FFFFFF',
  darkCasing: '#1F2937',
  selectionFill: '#F59E0B',
  selectionOutline: '#B45309',
  userPosition: '#2563EB',
} as const;

/** The colours of features that the file leaves unstyled. */
export const DEFAULT_FEATURE_COLORS: Record<FeatureKind, string> = {
  polygon: '#15803D',
  line: '#C2410C',
  point: '#0E7490',
};

/** The colours with which a user can replace a file's own. */
export const LAYER_COLOR_CHOICES = [
  { name: 'Green', color: '#15803D' },
  { name: 'Blue', color: '#1D4ED8' },
  { name: 'Violet', color: '#7E22CE' },
  { name: 'Pink', color: '#DB2777' },
  { name: 'Red', color: '#DC2626' },
  { name: 'Orange', color: '#EA580C' },
  { name: 'Yellow', color: '#FACC15' },
  { name: 'Black', color: '#111827' },
  { name: 'White', color: '#FFFFFF' },
] as const;

const LIGHT_LUMA_THRESHOLD = 175;

/** Returns whether `color`, as `#rrggbb`, is hard to see on a pale background. */
export function isLightColor(color: string): boolean {
  const getChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  const luma = 0.299 * getChannel(1) + 0.587 * getChannel(3) + 0.114 * getChannel(5);
  return luma > LIGHT_LUMA_THRESHOLD;
}

/** Returns the colour of an edge that sets `color` off from any base map. */
export function getCasingColor(color: string): string {
  return isLightColor(color) ? MAP_COLORS.darkCasing : MAP_COLORS.halo;
}
