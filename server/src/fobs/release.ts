import type { Sequelize } from 'sequelize';
import { refuse } from '../../../core/refusals';
import { databaseNow } from '../db/clock';
import { ROW_LOCK } from '../db/locks';
import { Fob, Partner } from '../db/models';
import { lockKeyOn } from '../keys/find';

/**
 * Takes a fob off its counter's list and frees its slot. It is no movement,
 * because no counter saw it. Returns the partner that held it.
 */
export function releaseFob(db: Sequelize, code: string): Promise<Partner> {
  return db.transaction(async (transaction) => {
    const key = await lockKeyOn(code, transaction);
    const fob =
      (await Fob.findByPk(code, { lock: ROW_LOCK, transaction })) ??
      refuse('fob_unknown', `${code} is not a known fob`);
    const partnerId =
      key?.currentPartnerId ??
      fob.leftAt ??
      refuse('wrong_state', `${code} is not at any counter`);

    await key?.update(
      {
        state: 'with_owner',
        stateSince: await databaseNow(db, transaction),
        currentPartnerId: null,
      },
      { transaction },
    );
    await fob.update({ leftAt: null, leftSince: null }, { transaction });

    const partner = await Partner.findByPk(partnerId, {
      rejectOnEmpty: true,
      transaction,
    });
    return partner.decrement('held', { transaction });
  });
}
