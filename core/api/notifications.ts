import { z } from 'zod';
import { id, timestamp } from './fields';

export const NOTIFICATIONS_LISTED = 50;
/** The socket.io event that carries a `Notice` and expects an acknowledgement. */
export const PUSH_EVENT = 'notification';

export const NOTICE_EVENTS = [
  'deposit',
  'pickup',
  'return',
  'code_expired',
  'failed_attempts',
] as const;
export const noticeEvent = z.enum(NOTICE_EVENTS);
export type NoticeEvent = z.infer<typeof noticeEvent>;

export const notifySchema = z.record(noticeEvent, z.boolean());
export type NotifySwitches = z.infer<typeof notifySchema>;

export const NOTIFY_OF_ALL: NotifySwitches = {
  deposit: true,
  pickup: true,
  return: true,
  code_expired: true,
  failed_attempts: true,
};

const noticeSchema = z
  .object({
    id,
    event: noticeEvent,
    keyId: id,
    title: z.string(),
    body: z.string(),
    at: timestamp,
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

export const noticeListSchema = z.object({
  notifications: z.array(noticeSchema),
});
