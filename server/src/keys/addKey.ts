import { accessRefusal } from '../../../core/api/route';
import type { Input } from '../../../core/api/routes';
import { linkRefusal } from '../../../core/keys';
import { newKeyRefusal } from '../../../core/plans';
import { enforce } from '../../../core/refusals';
import { findUser } from '../accounts/users';
import { ROW_LOCK, type OwnerLock } from '../db/locks';
import { Fob, Key } from '../db/models';
import { currentPlan } from '../plans/usage';

export async function addKey(
  lock: OwnerLock,
  { label, fobCode }: Input<'addKey'>,
): Promise<Key> {
  const { ownerId, now, transaction } = lock;

  // The fob comes first: nobody should buy a plan for a fob that won't link.
  const fob = await Fob.findByPk(fobCode, { lock: ROW_LOCK, transaction });
  enforce(linkRefusal(fob?.status));
  enforce(newKeyRefusal(await currentPlan(lock)));
  // The operator may have made this account staff while the call waited.
  enforce(accessRefusal('owner', (await findUser(ownerId, transaction)).role));

  const key = await Key.create(
    {
      ownerId,
      label,
      fobCode,
      state: 'with_owner',
      stateSince: now,
      createdAt: now,
    },
    { transaction },
  );
  await fob?.update({ status: 'linked', keyId: key.id }, { transaction });
  return key;
}
