import { convertToSideNote, type TextRow } from '../rows/text-row';
import { continuesTable, findAudioColumn, isTableHeader, orderTableRows, type AudioColumn } from './audio-video-table';
import { orderDualDialogue } from './dual-dialogue';
import { findPageColumns, orderTextColumns } from './page-columns';

/** Splits the rows that span several columns, and puts each page's rows in reading order. */
export function applyReadingOrder(rowsByPage: readonly (readonly TextRow[])[]): TextRow[][] {
  let audioColumn: AudioColumn | undefined;
  return rowsByPage.map((rows) => {
    const headerRow = rows.find(isTableHeader);
    if (headerRow) {
      const bodyIndex = rows.indexOf(headerRow) + 1;
      audioColumn = findAudioColumn(headerRow, rows.slice(bodyIndex));
      return [
        ...rows.slice(0, bodyIndex).map(convertToSideNote),
        ...orderTableRows(rows.slice(bodyIndex), audioColumn),
      ];
    }
    if (audioColumn && continuesTable(rows, audioColumn)) return orderTableRows(rows, audioColumn);

    const columns = findPageColumns(rows);
    audioColumn = columns && !columns.hasDialogueOnLeft ? { left: columns.gutter, right: Infinity } : undefined;
    if (!columns) return orderDualDialogue(rows);
    return [
      ...rows.slice(0, columns.startIndex),
      ...(audioColumn ? orderTableRows(columns.rows, audioColumn) : orderTextColumns(columns)),
      ...rows.slice(columns.startIndex + columns.rows.length),
    ];
  });
}
