import { formatBookingRate } from './audition-counts';

test.each([
  [0, 0, '—'],
  [0, 3, '0%'],
  [1, 4, '25%'],
  [1, 3, '33.3%'],
  [1, 250, '0.4%'],
])('formats %i bookings of %i auditions as %s', (bookedCount, totalCount, expectedText) => {
  expect(formatBookingRate({ bookedCount, totalCount })).toBe(expectedText);
});
