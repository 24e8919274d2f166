import type { Audition } from '@rehearsal-reader/contracts';
import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';
import { STATUS_LABELS, TYPE_LABELS } from '../audition-labels';

const COLUMN_NAMES = ['Date', 'Project', 'Role', 'Casting contact', 'Type', 'Status', 'Due', 'Notes'];
// Excel reads a file with no byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern does not match a cell that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** A cell that a spreadsheet would evaluate gets a leading apostrophe. Due times are in the phone's time zone. */
export function formatAuditionCsv(auditions: readonly Audition[]): string {
  const rows = auditions.map(({ date, project, role, castingContact, type, status, dueAt, notes }) => {
    const dueText = dueAt ? lightFormat(dueAt, 'yyyy-MM-dd HH:mm') : '';
    return [date, project, role, castingContact, TYPE_LABELS[type], STATUS_LABELS[status], dueText, notes];
  });
  // Quoting every cell keeps a semicolon from starting a new one in locales where it is the list separator.
  return BYTE_ORDER_MARK + unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PREFIX, quotes: true });
}
