import { createTestAudition } from '../../../../test/test-auditions';
import { describeDueTime, findScriptDueAt } from './due-auditions';

test.each([
  [new Date(2026, 2, 2, 23, 59), /^Due today, 11:59\sPM$/],
  [new Date(2026, 2, 3, 0, 30), /^Due tomorrow, 12:30\sAM$/],
  [new Date(2026, 2, 4, 10, 0), /^Due Wed, Mar 4, 10:00\sAM$/],
])('names the local calendar day of %p', (dueDate, expectedPattern) => {
  const timeMs = new Date(2026, 2, 2, 23, 0).getTime();

  expect(describeDueTime(dueDate.toISOString(), timeMs, 'en-US')).toMatch(expectedPattern);
});

describe('findScriptDueAt', () => {
  const earlierDueAt = '2026-03-02T09:00:00.000Z';
  const laterDueAt = '2026-03-02T11:00:00.000Z';
  const auditions = [laterDueAt, earlierDueAt].map((dueAt) => createTestAudition({ scriptId: 'script-1', dueAt }));

  test('returns the earliest due time of the linked auditions', () => {
    expect(findScriptDueAt(auditions, 'script-1', 0)).toBe(earlierDueAt);
  });

  test('returns the next due time when the earliest has passed', () => {
    expect(findScriptDueAt(auditions, 'script-1', Date.parse(earlierDueAt))).toBe(laterDueAt);
  });

  test("ignores another script's auditions", () => {
    expect(findScriptDueAt(auditions, 'script-2', 0)).toBeUndefined();
  });
});
