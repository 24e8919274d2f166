import { createTestAudition } from '../../../../test/test-auditions';
import { EMPTY_FILTER, filterAuditions } from './audition-filter';

const AUDITIONS = [
  createTestAudition({ project: 'Café Noir', role: 'Waiter', castingContact: 'Harbour', date: '2026-01-01' }),
  createTestAudition({ project: 'Winter’s End', castingContact: 'HARBOUR', date: '2025-12-31', status: 'booked' }),
  createTestAudition({ project: 'Pilot', castingContact: 'Harbour East', notes: 'Wear blue (no logos)' }),
];

test.each([
  [{}, ['Café Noir', 'Winter’s End', 'Pilot']],
  [{ status: 'booked' }, ['Winter’s End']],
  [{ year: '2026' }, ['Café Noir', 'Pilot']],
  [{ contactName: 'Harbour' }, ['Café Noir', 'Winter’s End']],
  [{ contactName: 'Harbour', year: '2026' }, ['Café Noir']],
  [{ query: 'CAFE' }, ['Café Noir']],
  [{ query: "winter's" }, ['Winter’s End']],
  [{ query: ' harbour  wait' }, ['Café Noir']],
  [{ query: '(no logos' }, ['Pilot']],
])('the filter %j selects %j', (criteria, expectedProjects) => {
  const matches = filterAuditions(AUDITIONS, { ...EMPTY_FILTER, ...criteria });

  expect(matches.map(({ project }) => project)).toEqual(expectedProjects);
});
