import { statusAt, type StoredCodeStatus } from '../../core/codes';
import { refuse } from '../../core/refusals';
import type { Code, Key, Store, User } from './store';

/** The keys that count towards the plan. The first is the free key. */
export function liveKeys(store: Store, owner: User): Key[] {
  return store.keys.filter(
    (key) => key.owner === owner && key.state !== 'archived',
  );
}

export function findKey(store: Store, owner: User, id: string): Key {
  return (
    store.keys.find((key) => key.id === id && key.owner === owner) ??
    refuse('not_found')
  );
}

export function findCode(store: Store, owner: User, id: string): Code {
  const code = store.codes.find((each) => each.id === id);
  return code?.listed && code.key.owner === owner ? code : refuse('not_found');
}

/** The key's codes that, by the clock, have one of these statuses. */
export function codesOf(
  store: Store,
  key: Key,
  ...statuses: StoredCodeStatus[]
): Code[] {
  return store.codes.filter(
    (code) =>
      code.key === key && statuses.includes(statusAt(code, store.now())),
  );
}

export function dormantReturnOf(store: Store, pickup: Code): Code | undefined {
  return store.codes.find(
    (code) => code.parentCodeId === pickup.id && code.status === 'dormant',
  );
}
