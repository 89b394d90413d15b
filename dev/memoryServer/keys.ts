import type { Key as KeyReply, KeyState } from '../../core/api/keys';
import { canReplace, ENDED_CODES_LISTED } from '../../core/codes';
import {
  archivedRefusal,
  archiveRefusal,
  homePartnerRefusal,
  linkRefusal,
  reclaimRefusal,
} from '../../core/keys';
import { newKeyRefusal } from '../../core/plans';
import { presentCode, presentKey } from '../../core/present';
import { enforce } from '../../core/refusals';
import type { Handlers } from './adapter';
import { revokeCodes, revokeLeftoverReturn } from './endCodes';
import { codesOf, findKey, liveKeys } from './find';
import { currentPlan } from './plans';
import type { Code, Key, Store } from './store';

function show(store: Store, key: Key): KeyReply {
  return presentKey(key, liveKeys(store, key.owner)[0]);
}

/** The active codes, soonest first; then those to rescue; then the latest others. */
function listedCodes(store: Store, key: Key): Code[] {
  const rescuable = (code: Code): number =>
    Number(canReplace(code, store.now()));
  const active = codesOf(store, key, 'active').sort(
    (a, b) => a.validFrom.getTime() - b.validFrom.getTime(),
  );
  const ended = codesOf(store, key, 'used', 'expired', 'revoked')
    .filter((code) => code.listed)
    .reverse()
    .sort((a, b) => rescuable(b) - rescuable(a));
  return [...active, ...ended.slice(0, ENDED_CODES_LISTED)];
}

function enter(store: Store, key: Key, state: KeyState): KeyReply {
  Object.assign(key, { state, stateSince: store.now(), dueBackAt: null });
  return show(store, key);
}

export const keyHandlers: Handlers<
  'listKeys' | 'getKey' | 'addKey' | 'updateKey' | 'reclaimKey' | 'archiveKey'
> = {
  listKeys: (store, { session, input }) => ({
    keys: store.keys
      .filter((key) => key.owner === session.user)
      .filter((key) => (key.state === 'archived') === input.archived)
      .map((key) => show(store, key)),
  }),

  getKey(store, { session, id }) {
    const key = findKey(store, session.user, id);
    const codes = listedCodes(store, key).map((code) =>
      presentCode(code, store.now()),
    );
    return { ...show(store, key), codes };
  },

  addKey(store, { session: { user: owner }, input }) {
    enforce(linkRefusal(store.fobs.get(input.fobCode)?.status));
    enforce(newKeyRefusal(currentPlan(store, owner)));
    const now = store.now();
    const key: Key = {
      ...input,
      id: store.newId(),
      owner,
      state: 'with_owner',
      stateSince: now,
      createdAt: now,
      dueBackAt: null,
      homePartner: null,
      currentPartner: null,
      lastPartnerId: null,
    };
    store.keys.push(key);
    store.fobs.set(key.fobCode, { status: 'linked' });
    return show(store, key);
  },

  updateKey(store, { session, id, input: { label, homePartnerId } }) {
    const key = findKey(store, session.user, id);
    enforce(archivedRefusal(key.state));
    const home = store.partners.find((each) => each.id === homePartnerId);
    if (homePartnerId) enforce(homePartnerRefusal(home));
    key.homePartner = home ?? key.homePartner;
    key.label = label ?? key.label;
    return show(store, key);
  },

  reclaimKey(store, { session, id }) {
    const key = findKey(store, session.user, id);
    enforce(reclaimRefusal(key.state));
    revokeLeftoverReturn(store, key);
    return enter(store, key, 'with_owner');
  },

  archiveKey(store, { session, id }) {
    const key = findKey(store, session.user, id);
    enforce(archiveRefusal(key.state));
    revokeCodes(store, (code) => code.key === key);
    store.fobs.set(key.fobCode, { status: 'unlinked' });
    return enter(store, key, 'archived');
  },
};
