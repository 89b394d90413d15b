import type { Input } from '../../../core/api/routes';
import {
  archivedRefusal,
  archiveRefusal,
  homePartnerRefusal,
  reclaimRefusal,
} from '../../../core/keys';
import { enforce } from '../../../core/refusals';
import { revokeCodes, revokeLeftoverReturn } from '../codes/revoke';
import type { OwnerLock } from '../db/locks';
import { Fob, Partner, type Key } from '../db/models';
import { findKey } from './find';

export async function updateKey(
  lock: OwnerLock,
  id: string,
  change: Input<'updateKey'>,
): Promise<Key> {
  const { transaction } = lock;
  const key = await findKey(lock, id);
  enforce(archivedRefusal(key.state));
  if (change.homePartnerId) {
    const home = await Partner.findByPk(change.homePartnerId, { transaction });
    enforce(homePartnerRefusal(home));
  }
  return key.update(change, { transaction });
}

/** No movement: no counter saw it. The return code must not outlive the stay. */
export async function reclaimKey(lock: OwnerLock, id: string): Promise<Key> {
  const { now, transaction } = lock;
  const key = await findKey(lock, id);
  enforce(reclaimRefusal(key.state));
  await revokeLeftoverReturn(id, lock);
  return key.update(
    { state: 'with_owner', stateSince: now, dueBackAt: null },
    { transaction },
  );
}

/** Keeps the key's history, and frees its fob and its place in the plan. */
export async function archiveKey(lock: OwnerLock, id: string): Promise<Key> {
  const { now, transaction } = lock;
  const key = await findKey(lock, id);
  enforce(archiveRefusal(key.state));
  await revokeCodes({ keyId: id }, lock);
  await Fob.update(
    { status: 'unlinked', keyId: null },
    { where: { code: key.fobCode }, transaction },
  );
  return key.update({ state: 'archived', stateSince: now }, { transaction });
}
