import type { Context } from '../context';
import { withOwnerLock } from '../db/locks';
import type { Handlers } from '../http/handlers';
import { currentPlan } from './usage';

export function planRoutes({ db }: Context): Handlers<'getPlan'> {
  return {
    getPlan: ({ caller }) => withOwnerLock(db, caller.userId, currentPlan),
  };
}
