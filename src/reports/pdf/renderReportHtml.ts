import { COLORS } from '@/constants/theme';
import { formatDateTime, joinLabels } from '@/domain/format';

import type { Report } from '../reportTable';
import {
  type Block,
  CELL_PADDING,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  estimateLineCount,
  joinBlocks,
  LINE_HEIGHT,
} from './pageLayout';
import {
  DETAIL_LABEL_WIDTH,
  HEADER_HEIGHT,
  PAGE_STYLES,
  SECTION_GAP,
  SIGNATURES_HEIGHT,
  TITLE_HEIGHT,
} from './pageStyles';
import { paginateTable } from './paginateTable';
import { createHeadingRow, escapeText, listPageColumns } from './tableRows';

const LOG_END_CENTERS = ['cx="13" cy="7"', 'cx="6.5" cy="18.2"', 'cx="19.5" cy="18.2"'];
const LOGO_SVG = `<svg width="26" height="25" fill="${COLORS.primary}">${LOG_END_CENTERS.map(
  (center) =>
    `<circle ${center} r="5.4" fill="none" stroke="${COLORS.primary}" stroke-width="1.8"/><circle ${center} r="1.6"/>`,
).join('')}</svg>`;

function createOpening({ table, teamName, details }: Report): Block {
  const entries = joinBlocks(
    [{ label: 'Team', value: teamName }, ...details].map(({ label, value }) => ({
      html: `<dt>${label}</dt><dd>${escapeText(value)}</dd>`,
      height:
        estimateLineCount(value, CONTENT_WIDTH - DETAIL_LABEL_WIDTH) * LINE_HEIGHT + CELL_PADDING,
    })),
  );
  return {
    html: `<h1>${table.name}</h1><dl>${entries.html}</dl>`,
    height: TITLE_HEIGHT + entries.height + SECTION_GAP,
  };
}

function createClosing({ notes, signatureLabels }: Report): Block {
  const blocks = notes.map((note) => ({
    html: `<p>${escapeText(note)}</p>`,
    height: estimateLineCount(note, CONTENT_WIDTH) * LINE_HEIGHT + SECTION_GAP,
  }));
  if (signatureLabels) {
    const signatureLines = signatureLabels.map(
      (label) => `<div>${label}: name and signature</div>`,
    );
    blocks.push({ html: `<footer>${signatureLines.join('')}</footer>`, height: SIGNATURES_HEIGHT });
  }
  return joinBlocks(blocks);
}

/** Returns a self-contained document with one `section` for each A4 page. */
export function renderReportHtml(report: Report): string {
  const { table } = report;
  const columns = listPageColumns(table);
  const columnsHtml = columns.map(({ width }) => `<col style="width:${width}px">`).join('');
  const headingRow = createHeadingRow(columns);
  const opening = createOpening(report);
  const closing = createClosing(report);
  const rowsHeight = CONTENT_HEIGHT - HEADER_HEIGHT - headingRow.height;
  const pages = paginateTable(table, columns, {
    firstPage: rowsHeight - opening.height,
    laterPage: rowsHeight,
    closing: closing.height,
  });
  const caption = joinLabels(table.name, `Created ${formatDateTime(report.createdAt)}`);
  const sections = pages.map(
    (rowsHtml, index) => `<section>
<header>${LOGO_SVG}<b>Sterwood</b><span>${joinLabels(caption, `Page ${index + 1} of ${pages.length}`)}</span></header>
${index === 0 ? opening.html : ''}
<table><colgroup>${columnsHtml}</colgroup><thead>${headingRow.html}</thead><tbody>${rowsHtml}</tbody></table>
${index === pages.length - 1 ? closing.html : ''}
</section>`,
  );
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${table.name}</title><style>${PAGE_STYLES}</style></head>
<body>${sections.join('')}</body></html>`;
}
