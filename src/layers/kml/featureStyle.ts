import type { FeatureStyle } from '../layerTypes';
import { getStyleProperties } from './styleProperties';
import { findChild, getChildText, parseBoolean, type XmlElement } from './xmlElement';

const DRAWN_SUBSTYLES = new Set(['LineStyle', 'PolyStyle', 'IconStyle']);
const MAX_STROKE_WIDTH = 20;
const WHITE = '#ffffff';

/** The colours of Google Earth's standard pins, which name their colour in the icon's address. */
const PIN_COLORS = new Map(
  Object.entries({
    ylw: '#ffd600',
    red: '#e53935',
    grn: '#43a047',
    blu: '#1e66e5',
    blue: '#1e66e5',
    ltblu: '#29b6f6',
    pink: '#ec407a',
    purple: '#8e24aa',
    orange: '#fb8c00',
  }),
);

export interface ConvertedStyle extends FeatureStyle {
  /** Whether points have an icon image, which the map replaces with a dot. */
  hasIconImage?: boolean;
  /** Apart from `fillOpacity`, so that an inline style can override either one alone. */
  isFilled?: boolean;
}

/** Returns one style of the parts of `styles` that the map draws, which excludes balloons. */
export function mergeDrawnSubstyles(styles: XmlElement[]): XmlElement {
  const children = styles.flatMap((style) =>
    style.children.filter(({ name }) => DRAWN_SUBSTYLES.has(name)),
  );
  return { name: 'Style', attributes: {}, text: '', children };
}

/** Converts a `Style` element. The result has only the keys that the element sets. */
export function convertStyle(style: XmlElement): ConvertedStyle {
  const properties = getStyleProperties(style);
  const polyStyle = findChild(style, 'PolyStyle');
  const width: number | undefined = properties['stroke-width'];
  const iconColor = normalizeColor(properties['icon-color']);
  const iconHref: string = properties.icon ?? '';
  const hasEmptyIcon = findChild(findChild(style, 'IconStyle'), 'Icon') !== undefined && !iconHref;
  const isIconInvisible = properties['icon-scale'] === 0 || properties['icon-opacity'] === 0;

  const converted: ConvertedStyle = {
    stroke: normalizeColor(properties.stroke),
    strokeOpacity: roundOpacity(properties['stroke-opacity']),
    strokeWidth: width === undefined ? undefined : Math.min(Math.max(width, 0), MAX_STROKE_WIDTH),
    fill: normalizeColor(properties.fill),
    fillOpacity: roundOpacity(properties['fill-opacity']),
    isFilled: parseBoolean(getChildText(polyStyle, 'fill')),
    hasOutline: parseBoolean(getChildText(polyStyle, 'outline')),
    // An icon's colour is a tint, so white leaves the icon as it is.
    pointColor: iconColor && iconColor !== WHITE ? iconColor : findPinColor(iconHref),
    hasIcon: hasEmptyIcon || isIconInvisible ? false : undefined,
    hasIconImage: iconHref === '' ? undefined : true,
  };
  return Object.fromEntries(Object.entries(converted).filter(([, value]) => value !== undefined));
}

function normalizeColor(color: string | undefined): string | undefined {
  if (color === undefined || !/^#([\da-f]{3}){1,2}$/i.test(color)) return undefined;
  return (color.length === 4 ? color.replace(/\w/g, '$&$&') : color).toLowerCase();
}

function roundOpacity(opacity: number | undefined): number | undefined {
  return opacity !== undefined && opacity >= 0 ? Math.round(opacity * 100) / 100 : undefined;
}

function findPinColor(iconHref: string): string | undefined {
  // Google Earth on the web draws its pins in the colour that the address gives.
  const hexColor = /\/icon\?(?:.*&)?color=([\da-f]{6})\b/i.exec(iconHref)?.[1];
  if (hexColor !== undefined) return normalizeColor(`#${hexColor}`);
  const colorName = /\/(?:pushpin|paddle)\/([a-z]+)-/.exec(iconHref)?.[1];
  return colorName === undefined ? undefined : PIN_COLORS.get(colorName);
}
