import type { Key as KeyReply, KeyDetail } from '../../../core/api/keys';
import { presentCode, presentKey } from '../../../core/present';
import { listedCodes } from '../codes/find';
import type { OwnerScope } from '../db/locks';
import { findKey, findKeys, liveKeys } from './find';

export async function showKeys(
  ownerId: string,
  filter: { archived: boolean },
): Promise<KeyReply[]> {
  const keys = await findKeys(ownerId, filter);
  const freeKey = filter.archived ? undefined : keys[0];
  return keys.map((key) => presentKey(key, freeKey));
}

export async function showKey(
  scope: OwnerScope,
  id: string,
): Promise<KeyReply> {
  const key = await findKey(scope, id);
  const [freeKey] = await liveKeys(scope);
  return presentKey(key, freeKey);
}

export async function showKeyDetail(
  scope: OwnerScope,
  id: string,
): Promise<KeyDetail> {
  const key = await showKey(scope, id);
  const codes = await listedCodes(scope, id);
  return { ...key, codes: codes.map((code) => presentCode(code, scope.now)) };
}
