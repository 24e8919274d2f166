import { describeDueTime } from './due-auditions';

test.each([
  [new Date(2026, 2, 2, 23, 59), /^Due today, 11:59\sPM$/],
  [new Date(2026, 2, 3, 0, 30), /^Due tomorrow, 12:30\sAM$/],
  [new Date(2026, 2, 4, 10, 0), /^Due Wed, Mar 4, 10:00\sAM$/],
])('names the local calendar day of %p', (dueDate, expectedPattern) => {
  const timeMs = new Date(2026, 2, 2, 23, 0).getTime();

  expect(describeDueTime(dueDate.toISOString(), timeMs, 'en-US')).toMatch(expectedPattern);
});
