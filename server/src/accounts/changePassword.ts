import { Op, type Sequelize } from 'sequelize';
import { Session } from '../db/models';
import { hashNewPassword } from './passwords';
import { lockAccountOf } from './reauthenticate';
import type { Caller } from './callers';

/** Signs every other phone out. */
export async function changePassword(
  db: Sequelize,
  caller: Caller,
  password: string,
): Promise<void> {
  const passwordHash = await hashNewPassword(password);
  await db.transaction(async (transaction) => {
    const user = await lockAccountOf(caller, transaction);
    await user.update({ passwordHash }, { transaction });
    await Session.destroy({
      where: { userId: user.id, id: { [Op.ne]: caller.sessionId } },
      transaction,
    });
  });
}
