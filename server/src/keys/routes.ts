import type { Key as KeyReply } from '../../../core/api/keys';
import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { ownerScope, withOwnerLock, type OwnerLock } from '../db/locks';
import type { Key } from '../db/models';
import type { Handlers } from '../http/handlers';
import { addKey } from './addKey';
import { archiveKey, reclaimKey, updateKey } from './changeKey';
import { showKey, showKeyDetail, showKeys } from './present';

export function keyRoutes({
  db,
}: Context): Handlers<
  'listKeys' | 'getKey' | 'addKey' | 'updateKey' | 'reclaimKey' | 'archiveKey'
> {
  const showAfter = (
    caller: Caller,
    change: (lock: OwnerLock) => Promise<Key>,
  ): Promise<KeyReply> =>
    withOwnerLock(db, caller.userId, async (lock) =>
      showKey(lock, (await change(lock)).id),
    );

  return {
    listKeys: async ({ caller, input }) => ({
      keys: await showKeys(caller.userId, input),
    }),
    getKey: async ({ caller, id }) =>
      showKeyDetail(await ownerScope(db, caller.userId), id),
    addKey: ({ caller, input }) =>
      showAfter(caller, (lock) => addKey(lock, input)),
    updateKey: ({ caller, id, input }) =>
      showAfter(caller, (lock) => updateKey(lock, id, input)),
    reclaimKey: ({ caller, id }) =>
      showAfter(caller, (lock) => reclaimKey(lock, id)),
    archiveKey: ({ caller, id }) =>
      showAfter(caller, (lock) => archiveKey(lock, id)),
  };
}
