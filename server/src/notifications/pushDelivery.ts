import type { Server as HttpServer } from 'node:http';
import { QueryTypes } from 'sequelize';
import { NOTIFICATIONS_LISTED } from '../../../core/api/notifications';
import type { Context } from '../context';
import type { Job } from '../jobs';
import { bookmarkNow, committedBetween } from './feed';
import { NOTICE_COLUMNS, presentNotice, type NoticeRow } from './present';
import type { PushEvents, PushSender } from './pushSender';

export type PushSenderFactory = (
  context: Context,
  events: PushEvents,
  server: HttpServer,
) => PushSender;

// What reached no phone, unless it went by mail and is no longer news.
const MISSED = /* sql */ `
  SELECT ${NOTICE_COLUMNS}
  FROM unnest($1::uuid[]) owner, LATERAL (
    SELECT * FROM notifications WHERE owner_id = owner
    ORDER BY at DESC LIMIT ${NOTIFICATIONS_LISTED}
  ) latest
  WHERE NOT acknowledged AND (NOT mailed OR at > now() - interval '2 minutes')
  ORDER BY at`;

// A locked row is being mailed or deleted, and waiting for it could deadlock.
const ACKNOWLEDGE = /* sql */ `
  UPDATE notifications SET acknowledged = true, mail_at = NULL
  WHERE id = ANY (ARRAY(
    SELECT id FROM notifications WHERE id = ANY ($1)
    FOR NO KEY UPDATE SKIP LOCKED
  ))`;

/** The job that hands notifications to a sender and records what arrived. */
export async function createPushDelivery(
  context: Context,
  createSender: PushSenderFactory,
  server: HttpServer,
): Promise<{ job: Job; close: () => void }> {
  const { db } = context;
  let bookmark = await bookmarkNow(db);
  const acknowledged: string[] = [];
  const reachable: string[] = [];

  const sender = createSender(
    context,
    {
      acknowledged: (noticeId) => acknowledged.push(noticeId),
      reachable: (ownerId) => reachable.push(ownerId),
    },
    server,
  );
  const push = (rows: NoticeRow[]): Promise<void> =>
    sender.send(
      rows.map((row) => ({ ownerId: row.ownerId, notice: presentNotice(row) })),
    );

  async function run(): Promise<void> {
    await drain(acknowledged, (ids) => db.query(ACKNOWLEDGE, { bind: [ids] }));
    await drain(reachable, async (ids) =>
      push(await db.query(MISSED, { bind: [ids], type: QueryTypes.SELECT })),
    );

    const latest = await bookmarkNow(db);
    if (latest.snapshot === bookmark.snapshot) return;
    await push(await committedBetween(db, bookmark, latest));
    bookmark = latest;
  }

  return { job: { name: 'push', pauseMs: 200, run }, close: sender.close };
}

/** Ids leave the queue only once they are dealt with, so an outage loses none. */
async function drain(
  queue: string[],
  dealWith: (ids: string[]) => Promise<unknown>,
): Promise<void> {
  const count = queue.length;
  if (count === 0) return;
  await dealWith([...new Set(queue)]);
  queue.splice(0, count);
}
