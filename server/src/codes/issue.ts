import type { Issued, NewCode } from '../../../core/api/codes';
import { issueRefusal, replaceRefusal } from '../../../core/codes';
import { newCodeRefusal } from '../../../core/plans';
import { enforce } from '../../../core/refusals';
import { windowRefusal } from '../../../core/window';
import type { OwnerLock } from '../db/locks';
import { findKey, liveKeys } from '../keys/find';
import { currentPlan } from '../plans/usage';
import { drawCode, type CodeSource } from './draw';
import { countActiveCodes, findCode } from './find';
import { revokeWithReturn } from './revoke';

export async function issueCode(
  source: CodeSource,
  lock: OwnerLock,
  keyId: string,
  asked: NewCode,
): Promise<Issued> {
  const key = await findKey(lock, keyId);
  const terms = {
    ...asked,
    keyId,
    validFrom: asked.validFrom ?? lock.now,
    parentCodeId: null,
  };

  enforce(windowRefusal(terms, lock.now));
  enforce(issueRefusal(key, await countActiveCodes(lock, keyId)));

  const olderKeys = (await liveKeys(lock)).findIndex(({ id }) => id === keyId);
  enforce(newCodeRefusal(await currentPlan(lock), { ...terms, olderKeys }));

  return drawCode(source, lock, terms);
}

/** New characters for a promise already made, so the plan has no say. */
export async function replaceCode(
  source: CodeSource,
  lock: OwnerLock,
  id: string,
): Promise<Issued> {
  const old = await findCode(lock, id);
  const activeCodes = await countActiveCodes(lock, old.keyId);
  enforce(replaceRefusal(old, activeCodes, lock.now));

  await revokeWithReturn(id, lock);
  return drawCode(source, lock, {
    keyId: old.keyId,
    type: old.type,
    parentCodeId: old.parentCodeId,
    allowReturn: old.allowReturn,
    validFrom: old.validFrom,
    expiresAt: old.expiresAt,
    recipientNickname: old.recipientNickname,
  });
}
