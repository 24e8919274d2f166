import { AUDITION_STATUSES, AUDITION_TYPES, type Audition } from '@rehearsal-reader/contracts';

export const STATUS_LABELS: Record<Audition['status'], string> = {
  submitted: 'Submitted',
  callback: 'Callback',
  pinned: 'Pinned',
  booked: 'Booked',
  passed: 'Passed',
};

export const TYPE_LABELS: Record<Audition['type'], string> = {
  'self-tape': 'Self-tape',
  'in-person': 'In person',
  callback: 'Callback',
  chemistry: 'Chemistry read',
};

export const STATUS_OPTIONS = AUDITION_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));
export const TYPE_OPTIONS = AUDITION_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));
