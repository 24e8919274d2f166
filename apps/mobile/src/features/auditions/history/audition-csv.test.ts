import { parse } from 'papaparse';
import { createTestAudition } from '../../../../test/test-auditions';
import { formatAuditionCsv } from './audition-csv';

function exportNotes(notes) {
  return parse(formatAuditionCsv([createTestAudition({ notes })]), { header: true }).data[0].Notes;
}

test('writes a byte order mark, a header and a quoted row with the local due time', () => {
  const audition = createTestAudition({ dueAt: new Date(2026, 2, 2, 9, 30).toISOString() });

  expect(formatAuditionCsv([audition]).split('\r\n')).toEqual([
    '\ufeff"Date","Project","Role","Casting contact","Type","Status","Due","Notes"',
    '"2026-03-01","The Spare Key","Mara","Northside Casting","Self-tape","Submitted","2026-03-02 09:30",""',
  ]);
});

test('preserves commas, quotes, line breaks and non-ASCII text', () => {
  const notes = 'Café, "scene 2"\nthen 1+1 🎬';

  expect(exportNotes(notes)).toBe(notes);
});

test.each(['=1+1', '+44 20', '- wear blue', '@studio', '=1+1\nsecond line'])('keeps %j as text', (notes) => {
  expect(exportNotes(notes)).toBe(`'${notes}`);
});
