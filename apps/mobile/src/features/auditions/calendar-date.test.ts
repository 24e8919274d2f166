import { execFileSync } from 'node:child_process';

// Jest cannot change its own time zone, so a child process evaluates the functions.
const SCRIPT = `
  const { formatCalendarDate, getCalendarDate, parseCalendarDate } = require('./calendar-date.ts');
  console.log(JSON.stringify({
    displayed: formatCalendarDate('2026-01-01', 'en-US', { dateStyle: 'medium' }),
    roundTrip: getCalendarDate(parseCalendarDate('2026-01-01')),
    startOfDay: getCalendarDate(new Date(2026, 0, 1, 0, 0)),
    endOfDay: getCalendarDate(new Date(2026, 0, 1, 23, 59)),
  }));
`;

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('does not shift a date in the time zone %s', (timeZone) => {
  const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], options);

  expect(JSON.parse(output)).toEqual({
    displayed: 'Jan 1, 2026',
    roundTrip: '2026-01-01',
    startOfDay: '2026-01-01',
    endOfDay: '2026-01-01',
  });
});
