import { createTestAudition } from '../../../../test/test-auditions';
import { planReminders } from './plan-reminders';

/** Returns an instant on 2 March 2026, in the time zone of the test process. */
const getTimeMs = (hour, minute = 0) => new Date(2026, 2, 2, hour, minute).getTime();
const getInstant = (hour, minute) => new Date(getTimeMs(hour, minute)).toISOString();
const audition = createTestAudition({ dueAt: getInstant(18), updatedAt: getInstant(-12) });

test('reminds two hours before the due time', () => {
  expect(planReminders([audition], getTimeMs(9), 'en-GB')).toEqual([
    { id: audition.id, title: audition.project, body: 'Due today, 18:00', timeMs: getTimeMs(16) },
  ]);
});

test('reminds halfway to a due time that was set at short notice', () => {
  const reminders = planReminders([{ ...audition, updatedAt: getInstant(17) }], getTimeMs(17, 10), 'en-GB');

  expect(reminders).toMatchObject([{ timeMs: getTimeMs(17, 30) }]);
});

test('names the day relative to the time of delivery', () => {
  const reminders = planReminders([{ ...audition, dueAt: getInstant(24 + 10) }], getTimeMs(9), 'en-GB');

  expect(reminders).toMatchObject([{ body: 'Due today, 10:00' }]);
});

test('does not repeat a reminder whose time has passed', () => {
  expect(planReminders([audition], getTimeMs(16, 1), 'en-GB')).toEqual([]);
});

test.each([{ dueAt: null }, { dueAt: undefined }, { status: 'booked' }, { status: 'passed' }])(
  'plans nothing for %p',
  (fields) => {
    expect(planReminders([{ ...audition, ...fields }], getTimeMs(9), 'en-GB')).toEqual([]);
  },
);
