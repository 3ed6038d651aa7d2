import { COLORS } from '@/constants/theme';

import type { ColumnType } from '../reportTable';

export const NUMBER_FORMATS: Record<ColumnType, string> = {
  text: 'General',
  day: 'yyyy-mm-dd',
  count: '#,##0',
  volume: '#,##0.000',
  number: 'General',
  coordinate: '0.000000',
};

type Emphasis = 'title' | 'heading' | 'numericHeading' | 'total';

interface EmphasizedStyle {
  emphasis: Emphasis;
  numberFormatId: number;
  numberFormat: string;
}

/**
 * `xlsx` writes one cell style per number format, and no fonts or fills. So each emphasized style
 * has a number format of its own, by whose id `addEmphasis` finds the style and completes it.
 * The formats differ from the plain ones only for negative numbers, which no report has.
 */
export const EMPHASIZED_STYLES = {
  title: { emphasis: 'title', numberFormatId: 200, numberFormat: '0;0' },
  heading: { emphasis: 'heading', numberFormatId: 201, numberFormat: '0;-0' },
  numericHeading: { emphasis: 'numericHeading', numberFormatId: 202, numberFormat: '0;(0)' },
  total: { emphasis: 'total', numberFormatId: 203, numberFormat: '#,##0;-#,##0' },
  volumeTotal: { emphasis: 'total', numberFormatId: 204, numberFormat: '#,##0.000;-#,##0.000' },
} as const satisfies Record<string, EmphasizedStyle>;

/** The custom formats by id. Left alone, `xlsx` uses ids below 164, which Excel reserves. */
export const CUSTOM_NUMBER_FORMATS: Record<number, string> = {
  164: NUMBER_FORMATS.day,
  165: NUMBER_FORMATS.volume,
  166: NUMBER_FORMATS.coordinate,
  ...Object.fromEntries(
    Object.values(EMPHASIZED_STYLES).map((style) => [style.numberFormatId, style.numberFormat]),
  ),
};

function getArgb(color: string): string {
  return color.replace('#', 'FF');
}

function createFontXml(size: number, color: string, isBold: boolean): string {
  return `<font>${isBold ? '<b/>' : ''}<sz val="${size}"/><color rgb="${getArgb(color)}"/><name val="Calibri"/><family val="2"/></font>`;
}

const STYLE_LISTS_XML = [
  '<fonts count="4">',
  createFontXml(11, COLORS.text, false),
  createFontXml(16, COLORS.primary, true),
  createFontXml(11, COLORS.onPrimary, true),
  createFontXml(11, COLORS.text, true),
  '</fonts><fills count="3">',
  '<fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>',
  `<fill><patternFill patternType="solid"><fgColor rgb="${getArgb(COLORS.primary)}"/></patternFill></fill>`,
  '</fills><borders count="2">',
  '<border><left/><right/><top/><bottom/><diagonal/></border>',
  '<border><left/><right/><top style="thin"/><bottom style="double"/><diagonal/></border>',
  '</borders>',
].join('');

/** The ids are indexes into the lists of `STYLE_LISTS_XML`. */
const EMPHASIS_XML: Record<Emphasis, { ids: string; alignment: string }> = {
  title: { ids: 'fontId="1" fillId="0" borderId="0"', alignment: '' },
  heading: { ids: 'fontId="2" fillId="2" borderId="0"', alignment: '' },
  // The indent keeps the text clear of the filter button.
  numericHeading: {
    ids: 'fontId="2" fillId="2" borderId="0"',
    alignment: '<alignment horizontal="right" indent="2"/>',
  },
  total: { ids: 'fontId="3" fillId="0" borderId="1"', alignment: '' },
};

export function addEmphasis(stylesXml: string): string {
  return Object.values(EMPHASIZED_STYLES).reduce(
    (xml, { emphasis, numberFormatId }) => {
      const { ids, alignment } = EMPHASIS_XML[emphasis];
      return xml.replace(
        new RegExp(`<xf numFmtId="${numberFormatId}"[^>]*/>`),
        `<xf numFmtId="${numberFormatId}" ${ids} xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">${alignment}</xf>`,
      );
    },
    stylesXml.replace(/<fonts.*<\/borders>/, STYLE_LISTS_XML),
  );
}
