import { performance } from 'node:perf_hooks';
import { QueryTypes } from 'sequelize';
import type { Context } from '../context';

const BATCH_SIZE = 5;
/** A process this busy rests after each batch: a mail costs more than a hand-over. */
const BUSY = 0.8;

interface DueMail {
  id: string;
  title: string;
  body: string;
  email: string;
  emailProven: boolean;
}

// A claim is only a later mail_at: no transaction stays open while the mail
// server is slow, and what a killed process had claimed comes due again.
const CLAIM = /* sql */ `
  UPDATE notifications SET mail_at = now() + interval '45 seconds'
  FROM users
  WHERE users.id = owner_id AND notifications.id = ANY (ARRAY(
    SELECT id FROM notifications WHERE mail_at <= now()
    ORDER BY mail_at LIMIT ${BATCH_SIZE}
    FOR NO KEY UPDATE SKIP LOCKED
  ))
  RETURNING notifications.id, title, body, email, email_proven AS "emailProven"`;

// A failed mail is never given up. Its tries grow rarer as it ages.
const SETTLE = /* sql */ `
  UPDATE notifications
  SET mailed = ($outcome = 'sent'),
      mail_at = CASE WHEN $outcome = 'failed' AND NOT acknowledged
                THEN now() + interval '2 seconds' + (now() - at) / 10 END
  WHERE id = $id`;

/** Mails the notifications that no phone acknowledged in time. */
export async function mailNotifications(
  context: Context,
  stopping: AbortSignal,
): Promise<void> {
  const { db } = context;
  while (!stopping.aborted) {
    const before = performance.eventLoopUtilization();
    const due = await db.query<DueMail>(CLAIM, { type: QueryTypes.SELECT });
    await Promise.all(
      due.map(async (mail) => {
        const outcome = await send(context, mail);
        await db.query(SETTLE, { bind: { id: mail.id, outcome } });
      }),
    );
    const { utilization } = performance.eventLoopUtilization(before);
    if (due.length < BATCH_SIZE || utilization > BUSY) return;
  }
}

async function send(
  { log, mailer }: Context,
  { email, emailProven, title, body }: DueMail,
): Promise<'sent' | 'failed' | 'withheld'> {
  // An unproven address may be a stranger's. The notice waits for a phone.
  if (!emailProven) return 'withheld';
  try {
    await mailer.send(email, {
      title,
      paragraphs: [body],
      footnote:
        'You get this by e-mail because Keygreet was not open on your phone. To choose what you hear about, open Account, then Notifications.',
    });
    return 'sent';
  } catch (err) {
    log.warn({ err }, 'notification not mailed');
    return 'failed';
  }
}
