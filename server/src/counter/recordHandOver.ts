import type { Sequelize, Transaction } from 'sequelize';
import type { Receipt } from '../../../core/api/counter';
import { stateAfter } from '../../../core/keys';
import {
  arrivesSomewhereNew,
  handOverNotice,
  type NoticeText,
} from '../../../core/notices';
import { subscriptionAt } from '../../../core/subscription';
import { activeAt } from '../codes/find';
import { revokeLeftoverReturn } from '../codes/revoke';
import { lockOwner } from '../db/locks';
import { AccessCode } from '../db/models';
import { prepared } from '../db/prepared';
import type { Attempt } from './attempt';
import type { Scene, Shown } from './scene';

/*
 * One statement, because a round trip costs more than any of its parts. The
 * LIMIT and the return code's key_id are there to keep the planner on indexes.
 * A press is already known only if its code was unknown then, and issued since.
 */
export const record = (count: number): string => /* sql */ `
  WITH move AS (
    SELECT * FROM json_to_recordset($1) AS (
      type counter_action, at timestamptz, code_id uuid, key_id uuid,
      owner_id uuid, partner_id uuid, staff_user_id uuid, press_hash text,
      state key_state, due_back_at timestamptz, arriving boolean,
      notify boolean, event notice_event, title text, body text
    ) LIMIT ${count}
  ), spend_code AS (
    UPDATE access_codes SET status = 'used', used_at = move.at
    FROM move WHERE id = move.code_id
  ), wake_return_code AS (
    UPDATE access_codes SET status = 'active', listed = true, created_at = now()
    WHERE status = 'dormant'
      AND key_id = ANY (ARRAY(SELECT key_id FROM move))
      AND parent_code_id = ANY (ARRAY(SELECT code_id FROM move))
  ), move_key AS (
    UPDATE keys
    SET state = move.state, state_since = move.at,
        due_back_at = move.due_back_at, last_partner_id = move.partner_id,
        current_partner_id = CASE WHEN arriving THEN move.partner_id END
    FROM move WHERE id = move.key_id
  ), count_slot AS (
    UPDATE partners SET held = held + CASE WHEN arriving THEN 1 ELSE -1 END
    FROM move WHERE id = move.partner_id
  ), count_transaction AS (
    UPDATE subscriptions SET transactions_used = transactions_used + 1
    FROM move WHERE subscriptions.owner_id = move.owner_id
  ), queue_notification AS (
    INSERT INTO notifications (owner_id, key_id, event, title, body, at)
    SELECT owner_id, key_id, event, title, body, at FROM move WHERE notify
  ), remember_press AS (
    INSERT INTO counter_presses (press_hash, staff_user_id, outcome, at)
    SELECT press_hash, staff_user_id, type, at FROM move
    ON CONFLICT (press_hash)
      DO UPDATE SET outcome = excluded.outcome, at = excluded.at
  )
  INSERT INTO movements
    (owner_id, key_id, code_id, staff_user_id, partner_id, type, at)
  SELECT owner_id, key_id, code_id, staff_user_id, partner_id, type, at
  FROM move`;

/** An attempt whose verdict is OK. */
export interface HandOver {
  attempt: Attempt;
  shown: Shown;
  visit: Scene['visit'];
}

export function receiptFor({ attempt, shown, visit }: HandOver): Receipt {
  return {
    fobCode: attempt.fobCode,
    action: shown.code.type,
    at: visit.now.toISOString(),
  };
}

/**
 * Everything that follows from confirmed codes. It needs their scenes' locks,
 * and no two of them may share an owner or a partner.
 */
export async function recordHandOvers(
  db: Sequelize,
  handOvers: HandOver[],
  transaction: Transaction,
): Promise<void> {
  const moves: object[] = [];
  for (const handOver of handOvers) {
    await closeWhatEnded(handOver, transaction);
    moves.push(moveOf(handOver, await noticeOf(handOver, transaction)));
  }
  await db.query(prepared(record(moves.length)), {
    bind: [JSON.stringify(moves)],
    transaction,
  });
}

function moveOf(
  { attempt, shown: { code, key, notify }, visit }: HandOver,
  notice: NoticeText,
): object {
  return {
    type: code.type,
    at: visit.now,
    code_id: code.id,
    key_id: key.id,
    owner_id: key.ownerId,
    partner_id: visit.partner.id,
    staff_user_id: attempt.staff.userId,
    press_hash: attempt.pressHashes[0],
    state: stateAfter(code.type),
    due_back_at: code.allowReturn ? code.expiresAt : null,
    arriving: code.type !== 'pickup',
    notify: notify[code.type],
    ...notice,
  };
}

async function closeWhatEnded(
  { shown: { code, key, periodEnd }, visit: { now } }: HandOver,
  transaction: Transaction,
): Promise<void> {
  // The first hand-over of a new period must not be added to the last one's.
  if (now >= periodEnd) {
    const stored = await lockOwner(key.ownerId, transaction);
    await stored?.update(subscriptionAt(stored.get(), now), { transaction });
  }
  if (code.type === 'deposit' && key.dueBackAt) {
    await revokeLeftoverReturn(key.id, { now, transaction });
  }
}

async function noticeOf(
  { shown: { code, key }, visit: { partner, now } }: HandOver,
  transaction: Transaction,
): Promise<NoticeText> {
  const codesNeedSharing =
    code.type !== 'pickup' &&
    arrivesSomewhereNew(key, partner.id) &&
    (await AccessCode.count({
      where: { keyId: key.id, type: 'pickup', ...activeAt(now) },
      transaction,
    })) > 0;
  return handOverNotice(
    { ...code, keyLabel: key.label },
    { partnerName: partner.name, codesNeedSharing },
  );
}
