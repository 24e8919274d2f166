import { expect, test } from 'vitest';
import { instantSchema } from './instant-schema';

test.each([
  '2026-03-01T10:00:00Z',
  '2026-03-01T10:00:00.000999Z',
  '2026-03-01T10:00:00+00:00',
  '2026-03-01T02:00:00.000-08:00',
])('converts %s to UTC with milliseconds', (instant) => {
  expect(instantSchema.parse(instant)).toBe('2026-03-01T10:00:00.000Z');
});

test('refuses a time without an offset', () => {
  expect(instantSchema.safeParse('2026-03-01T10:00:00').success).toBe(false);
});

test.each(['0000-01-01T00:00:00+02:00', '9999-12-31T23:59:59-02:00'])(
  'refuses %s, whose year in UTC does not have four digits',
  (instant) => {
    expect(() => instantSchema.parse(instant)).toThrow('expected a year from 0000 to 9999');
  },
);
