import { pageOf } from '../../core/api/movements';
import { stateAfter } from '../../core/keys';
import { arrivesSomewhereNew, handOverNotice } from '../../core/notices';
import type { StoredPartner } from '../../core/present';
import type { Handlers } from './adapter';
import { revokeLeftoverReturn } from './endCodes';
import { codesOf, dormantReturnOf, findKey } from './find';
import { notify } from './notifications';
import { countTransaction } from './plans';
import type { Code, Store } from './store';

/** From its pickup on, a return code is listed as the key's latest code. */
function wakeReturnCode(store: Store, pickup: Code): void {
  const dormant = dormantReturnOf(store, pickup);
  if (!dormant) return;
  store.codes = [
    ...store.codes.filter((code) => code !== dormant),
    { ...dormant, status: 'active', listed: true },
  ];
}

export function recordHandOver(
  store: Store,
  code: Code,
  partner: StoredPartner,
  at: Date,
): void {
  const { key } = code;
  const arriving = code.type !== 'pickup';
  const homePartnerId = key.homePartner?.id ?? null;
  const codesNeedSharing =
    arriving &&
    arrivesSomewhereNew({ ...key, homePartnerId }, partner.id) &&
    codesOf(store, key, 'active').some(({ type }) => type === 'pickup');

  code.status = 'used';
  if (arriving) revokeLeftoverReturn(store, key);
  else wakeReturnCode(store, code);

  key.state = stateAfter(code.type);
  key.stateSince = at;
  key.dueBackAt = code.allowReturn ? code.expiresAt : null;
  key.currentPartner = arriving ? partner : null;
  key.lastPartnerId = partner.id;
  partner.held += arriving ? 1 : -1;

  store.movements.push({ id: store.newId(), code, partner, at });
  countTransaction(key.owner, at);
  const place = { partnerName: partner.name, codesNeedSharing };
  notify(store, code, (subject) => handOverNotice(subject, place), at);
}

export const movementHandlers: Handlers<'listMovements'> = {
  listMovements(store, { session: { user }, input }) {
    const { keyId, from, to, cursor, limit } = input;
    const only = keyId && findKey(store, user, keyId);
    const newestFirst = store.movements
      .filter(({ code: { key } }) => (only ? key === only : key.owner === user))
      .filter(({ at }) => (!from || from <= at) && (!to || at < to))
      .filter(({ id }) => !cursor || id < cursor.id)
      .reverse()
      .map(({ id, code, partner, at }) => ({
        id,
        keyId: code.key.id,
        keyLabel: code.key.label,
        partnerId: partner.id,
        partnerName: partner.name,
        type: code.type,
        recipientNickname: code.recipientNickname,
        at: at.toISOString(),
      }));
    return pageOf(newestFirst, limit);
  },
};
