import type { Issued } from '../../core/api/codes';
import { drawCharacters } from '../../core/characters';
import {
  issueRefusal,
  replaceRefusal,
  returnTerms,
  revokeRefusal,
  type CodeTerms,
} from '../../core/codes';
import { newCodeRefusal } from '../../core/plans';
import { presentCode } from '../../core/present';
import { enforce } from '../../core/refusals';
import { windowRefusal } from '../../core/window';
import type { Handlers } from './adapter';
import { revokeWithReturn } from './endCodes';
import { codesOf, findCode, findKey, liveKeys } from './find';
import { currentPlan } from './plans';
import { randomInt, type Code, type Key, type Store } from './store';

type Terms = CodeTerms & { key: Key };

function storeCode(
  store: Store,
  terms: Terms,
  status: 'active' | 'dormant',
): Code {
  const code: Code = {
    ...terms,
    id: store.newId(),
    characters: drawCharacters(randomInt),
    status,
    listed: status === 'active',
    failedAttempts: 0,
    guesses: new Set(),
    lockedOut: false,
  };
  store.codes.push(code);
  return code;
}

function drawCode(store: Store, terms: Terms): Issued {
  const main = storeCode(store, terms, 'active');
  const back = terms.allowReturn
    ? storeCode(store, returnTerms(terms, main.id), 'dormant')
    : null;
  return {
    ...presentCode(main, store.now()),
    code: main.characters,
    returnCode: back?.characters ?? null,
    returnCodeId: back?.id ?? null,
  };
}

export const codeHandlers: Handlers<
  'issueCode' | 'replaceCode' | 'revokeCode'
> = {
  issueCode(store, { session: { user }, id, input }) {
    const key = findKey(store, user, id);
    const terms = {
      ...input,
      key,
      validFrom: input.validFrom ?? store.now(),
      parentCodeId: null,
    };
    enforce(windowRefusal(terms, store.now()));
    enforce(issueRefusal(key, codesOf(store, key, 'active').length));
    const olderKeys = liveKeys(store, user).indexOf(key);
    enforce(newCodeRefusal(currentPlan(store, user), { ...terms, olderKeys }));
    return drawCode(store, terms);
  },

  replaceCode(store, { session, id }) {
    const old = findCode(store, session.user, id);
    const activeCodes = codesOf(store, old.key, 'active').length;
    enforce(replaceRefusal(old, activeCodes, store.now()));
    revokeWithReturn(store, old);
    return drawCode(store, old);
  },

  revokeCode(store, { session, id }) {
    const code = findCode(store, session.user, id);
    enforce(revokeRefusal(code, store.now()));
    revokeWithReturn(store, code);
    return presentCode(code, store.now());
  },
};
