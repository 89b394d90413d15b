import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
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

// One statement, because a round trip costs more than any of its parts.
export const RECORD = /* sql */ `
  WITH spend_code AS (
    UPDATE access_codes SET status = 'used', used_at = $now WHERE id = $codeId
  ), wake_return_code AS (
    UPDATE access_codes SET status = 'active', listed = true, created_at = $now
    WHERE key_id = $keyId AND parent_code_id = $codeId AND status = 'dormant'
  ), move_key AS (
    UPDATE keys
    SET state = $state, state_since = $now, due_back_at = $dueBackAt,
        current_partner_id = $currentPartnerId, last_partner_id = $partnerId
    WHERE id = $keyId
  ), count_slot AS (
    UPDATE partners SET held = held + $slots WHERE id = $partnerId
  ), count_transaction AS (
    UPDATE subscriptions SET transactions_used = transactions_used + 1
    WHERE owner_id = $ownerId
  ), queue_notification AS (
    INSERT INTO notifications (owner_id, key_id, event, title, body, at)
    SELECT $ownerId, $keyId, $event, $title, $body, $now WHERE $notify
  ), remember_press AS (
    INSERT INTO counter_presses (press_hash, staff_user_id, outcome, at)
    VALUES ($pressHash, $staffUserId, $type::counter_action, $now)
    ON CONFLICT (press_hash) DO UPDATE SET outcome = excluded.outcome, at = $now
  )
  INSERT INTO movements
    (owner_id, key_id, code_id, staff_user_id, partner_id, type, at)
  VALUES ($ownerId, $keyId, $codeId, $staffUserId, $partnerId, $type, $now)`;

interface HandOver {
  attempt: Attempt;
  shown: Shown;
  visit: Scene['visit'];
}

/** Everything that follows from a confirmed code. Needs the scene's locks. */
export async function recordHandOver(
  db: Sequelize,
  handOver: HandOver,
  transaction: Transaction,
): Promise<void> {
  const { attempt, shown, visit } = handOver;
  const { code, key, periodEnd } = shown;
  const { partner, now } = visit;
  const arriving = code.type !== 'pickup';

  // The first hand-over of a new period must not be added to the last one's.
  if (now >= periodEnd) await turnPeriod(key.ownerId, now, transaction);

  if (code.type === 'deposit' && key.dueBackAt) {
    await revokeLeftoverReturn(key.id, { now, transaction });
  }

  await db.query(prepared('record', RECORD), {
    bind: {
      ...(await noticeOf(handOver, transaction)),
      notify: shown.notify[code.type],
      now,
      type: code.type,
      codeId: code.id,
      keyId: key.id,
      ownerId: key.ownerId,
      state: stateAfter(code.type),
      dueBackAt: code.allowReturn ? code.expiresAt : null,
      partnerId: partner.id,
      currentPartnerId: arriving ? partner.id : null,
      slots: arriving ? 1 : -1,
      staffUserId: attempt.staff.userId,
      pressHash: attempt.pressHashes[0],
    },
    type: QueryTypes.RAW,
    transaction,
  });
}

async function turnPeriod(
  ownerId: string,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const stored = await lockOwner(ownerId, transaction);
  await stored?.update(subscriptionAt(stored.get(), now), { transaction });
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
