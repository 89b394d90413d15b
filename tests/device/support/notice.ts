import type { Notice } from '../../../core/api/notifications';

export const notice: Notice = {
  id: 'notice-1',
  event: 'pickup',
  keyId: 'key-1',
  title: 'Beach flat picked up',
  body: 'Collected from Café Aurora.',
  at: '2027-01-08T15:00:00.000Z',
};
