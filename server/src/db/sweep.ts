import { fn, Op } from 'sequelize';
import { SESSION_IDLE_DAYS } from '../../../core/signIn';
import { fromNow } from './clock';
import { CounterPress, Session, SignInLink } from './models';

/** A counter may repeat a press for 24 hours, with as many to spare. */
const PRESS_HOURS = 48;

/** Deletes rows that have stopped meaning anything. */
export async function sweep(): Promise<void> {
  await Session.destroy({
    where: { lastUsedAt: { [Op.lt]: fromNow(-SESSION_IDLE_DAYS, 'days') } },
  });
  await SignInLink.destroy({ where: { expiresAt: { [Op.lt]: fn('now') } } });
  await CounterPress.destroy({
    where: { at: { [Op.lt]: fromNow(-PRESS_HOURS, 'hours') } },
  });
}
