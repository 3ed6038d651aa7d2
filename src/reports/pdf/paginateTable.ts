import type { ReportTable } from '../reportTable';
import { type Block, joinBlocks } from './pageLayout';
import { createDataRow, createGroupTitleRow, createTotalRow, type PageColumn } from './tableRows';

interface PageHeights {
  /** The height available to rows on the first page, and on each later one. */
  firstPage: number;
  laterPage: number;
  /** The height of what follows the table on the last page. */
  closing: number;
}

/**
 * Returns the table rows of each page. WebKit does not repeat a table's headings when it prints,
 * so each page gets a table of its own. A group's title and totals stay with one of its rows.
 */
export function paginateTable(
  table: ReportTable,
  columns: readonly PageColumn[],
  heights: PageHeights,
): string[] {
  const groups = table.listGroups();
  const pages: string[] = [];
  let pageHtml = '';
  let remainingHeight = heights.firstPage;

  groups.forEach(({ title, rows }, groupIndex) => {
    rows.forEach((row, rowIndex) => {
      const blocks: Block[] = [createDataRow(columns, row)];
      if (rowIndex === 0) blocks.unshift(createGroupTitleRow(columns, title));
      if (rowIndex === rows.length - 1) {
        if (groups.length > 1)
          blocks.push(createTotalRow(columns, rows, 'subtotal', table.rowNoun));
        if (groupIndex === groups.length - 1) {
          blocks.push(createTotalRow(columns, table.rows, 'total', table.rowNoun), {
            html: '',
            height: heights.closing,
          });
        }
      }
      if (joinBlocks(blocks).height > remainingHeight && pageHtml !== '') {
        pages.push(pageHtml);
        pageHtml = '';
        remainingHeight = heights.laterPage;
        if (rowIndex > 0) blocks.unshift(createGroupTitleRow(columns, `${title} (continued)`));
      }
      const { html, height } = joinBlocks(blocks);
      pageHtml += html;
      remainingHeight -= height;
    });
  });
  return [...pages, pageHtml];
}
