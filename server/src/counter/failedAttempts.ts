import type { Transaction } from 'sequelize';
import { MAX_FAILED_ATTEMPTS } from '../../../core/codes';
import { lockOutNotice } from '../../../core/notices';
import { couldBeGuessed } from '../../../core/verdict';
import { activeAt } from '../codes/find';
import { revokeWithReturn } from '../codes/revoke';
import { AccessCode, Notification, User } from '../db/models';
import type { Attempt } from './attempt';
import type { Scene, Shown } from './scene';

/**
 * A wrong fob counts against the code that was shown, every time. Unknown
 * characters count once against each code that they could have been meant for.
 */
export async function countFailedAttempt(
  { codeHashes }: Attempt,
  { shown, scannedKey, visit }: Scene,
  transaction: Transaction,
): Promise<void> {
  const { now } = visit;
  if (shown) {
    const code = await AccessCode.findByPk(shown.code.id, {
      rejectOnEmpty: true,
      transaction,
    });
    await strike(code, shown.key, now, transaction);
  } else if (scannedKey) {
    const codes = await AccessCode.findAll({
      where: { keyId: scannedKey.id, ...activeAt(now) },
      transaction,
    });
    for (const code of codes) {
      const repeated = codeHashes.some((hash) =>
        code.guessHashes.includes(hash),
      );
      if (repeated || !couldBeGuessed({ code, key: scannedKey }, visit))
        continue;
      code.guessHashes = [...code.guessHashes, codeHashes[0]];
      await strike(code, scannedKey, now, transaction);
    }
  }
}

async function strike(
  code: AccessCode,
  key: Shown['key'],
  now: Date,
  transaction: Transaction,
): Promise<void> {
  code.failedAttempts += 1;
  if (code.failedAttempts >= MAX_FAILED_ATTEMPTS) {
    await revokeWithReturn(code.id, { now, transaction });
    code.lockedOut = true;
    await tellOwner(code, key, now, transaction);
  }
  await code.save({ transaction });
}

async function tellOwner(
  { type, recipientNickname }: AccessCode,
  { id: keyId, ownerId, label: keyLabel }: Shown['key'],
  at: Date,
  transaction: Transaction,
): Promise<void> {
  const owner = await User.findByPk(ownerId, { transaction });
  if (!owner?.notify.failed_attempts) return;
  await Notification.create(
    {
      ownerId,
      keyId,
      at,
      ...lockOutNotice({ type, recipientNickname, keyLabel }),
    },
    { transaction },
  );
}
