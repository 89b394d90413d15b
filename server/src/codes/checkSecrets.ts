import { Op } from 'sequelize';
import type { Context } from '../context';
import { databaseNow } from '../db/clock';
import { AccessCode } from '../db/models';
import { liveAt } from './find';

/** A server without the secret of a live code would turn its guest away. */
export async function checkSecrets({ db, hasher }: Context): Promise<void> {
  const orphans = await AccessCode.count({
    where: {
      ...liveAt(await databaseNow(db)),
      secretId: { [Op.notIn]: hasher.secretIds },
    },
  });
  if (orphans > 0) {
    throw new Error(
      `CODE_SECRET: It lacks the secret that issued ${orphans} of the live codes. Add that secret as "new,old"; if it is lost, run the operator's "codes revoke-all --yes"`,
    );
  }
}
