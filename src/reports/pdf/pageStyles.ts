import { COLORS } from '@/constants/theme';

import { CELL_PADDING, FONT_SIZE, LINE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH } from './pageLayout';

/** Heights in CSS pixels, each with its margin. */
export const HEADER_HEIGHT = 48;
export const TITLE_HEIGHT = 40;
export const SECTION_GAP = 12;
export const SIGNATURES_HEIGHT = 90;
export const DETAIL_LABEL_WIDTH = 90;

export const PAGE_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  width: ${PAGE_WIDTH}px;
  font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${COLORS.text};
  overflow-wrap: break-word;
}
section { padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
section + section { page-break-before: always; }
header {
  display: flex;
  align-items: center;
  height: ${HEADER_HEIGHT - SECTION_GAP}px;
  margin-bottom: ${SECTION_GAP}px;
  padding-bottom: 8px;
  border-bottom: 2px solid ${COLORS.primary};
}
header b { flex: 1; margin-left: 8px; font-size: 17px; color: ${COLORS.primary}; }
header span, dt, footer { color: ${COLORS.textSecondary}; }
h1 { font-size: 24px; line-height: ${TITLE_HEIGHT}px; }
dl { display: grid; grid-template-columns: ${DETAIL_LABEL_WIDTH}px minmax(0, 1fr); margin-bottom: ${SECTION_GAP}px; }
dt, dd { padding: ${CELL_PADDING / 2}px 0; }
dd { font-weight: bold; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; }
td { padding: ${CELL_PADDING}px; border-bottom: 1px solid ${COLORS.border}; vertical-align: top; }
thead td { background: ${COLORS.primary}; border-color: ${COLORS.primary}; color: ${COLORS.onPrimary}; }
thead, .group, .subtotal, .total { font-weight: bold; }
.numeric { text-align: right; white-space: nowrap; }
.group td { background: ${COLORS.highlight}; color: ${COLORS.primary}; }
.subtotal td { border-color: ${COLORS.textSecondary}; }
.total td { background: ${COLORS.highlightBorder}; border-color: ${COLORS.primary}; }
p { margin-top: ${SECTION_GAP}px; }
footer { display: flex; align-items: flex-end; height: ${SIGNATURES_HEIGHT}px; }
footer div { flex: 1; padding-top: ${CELL_PADDING}px; border-top: 1px solid ${COLORS.textSecondary}; }
footer div + div { margin-left: 32px; }
`;
