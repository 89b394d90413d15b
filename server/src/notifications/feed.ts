import { QueryTypes, type Sequelize } from 'sequelize';
import { NOTICE_COLUMNS, type NoticeRow } from './present';

/**
 * Which transactions had committed at some moment. A time or a serial number
 * would not do as a bookmark, because transactions commit out of order.
 */
interface Bookmark {
  snapshot: string;
  /** Transactions that had begun by then, and may commit yet. */
  stillOpen: string[];
}

export async function bookmarkNow(db: Sequelize): Promise<Bookmark> {
  const [row] = await db.query<Bookmark>(
    `SELECT snapshot, ARRAY(SELECT pg_snapshot_xip(snapshot)::text) AS "stillOpen"
     FROM pg_current_snapshot() snapshot`,
    { type: QueryTypes.SELECT },
  );
  if (!row) throw new Error('The database gave no snapshot');
  return row;
}

// The last condition is for rows restored from another cluster, whose
// transaction ids mean nothing here.
const COMMITTED_BETWEEN = /* sql */ `
  SELECT ${NOTICE_COLUMNS} FROM notifications
  WHERE (written_by BETWEEN pg_snapshot_xmax($from) AND pg_snapshot_xmax($to)
         OR written_by = ANY ($stillOpen))
    AND pg_visible_in_snapshot(written_by, $to)
    AND now() - at < interval '1 hour'
  ORDER BY at`;

/**
 * Reading from one bookmark to the next shows each process every notification
 * once. It is polled: NOTIFY would make all hand-overs commit one at a time,
 * and a listener would miss what is said while it reconnects.
 */
export function committedBetween(
  db: Sequelize,
  from: Bookmark,
  to: Bookmark,
): Promise<NoticeRow[]> {
  return db.query<NoticeRow>(COMMITTED_BETWEEN, {
    bind: { from: from.snapshot, stillOpen: from.stillOpen, to: to.snapshot },
    type: QueryTypes.SELECT,
  });
}
