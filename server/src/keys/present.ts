import type { Key as KeyReply, KeyDetail } from '../../../core/api/keys';
import { listedCodes } from '../codes/find';
import { presentCode } from '../codes/present';
import type { OwnerScope } from '../db/locks';
import type { Key } from '../db/models';
import { presentPartner } from '../partners/present';
import { findKey, findKeys, liveKeys } from './find';

function presentKey(key: Key, freeKey: Key | undefined): KeyReply {
  return {
    id: key.id,
    label: key.label,
    fobCode: key.fobCode,
    state: key.state,
    stateSince: key.stateSince.toISOString(),
    dueBackAt: key.dueBackAt?.toISOString() ?? null,
    isFreeKey: key.id === freeKey?.id,
    createdAt: key.createdAt.toISOString(),
    homePartner: key.homePartner && presentPartner(key.homePartner),
    currentPartner: key.currentPartner && presentPartner(key.currentPartner),
  };
}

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
