import type { Context } from '../context';
import { withOwnerLock } from '../db/locks';
import type { Handlers } from '../http/handlers';
import { choosePlan } from './changePlan';
import { currentPlan } from './usage';

export function planRoutes(
  context: Context,
): Handlers<'getPlan' | 'choosePlan'> {
  return {
    getPlan: ({ caller }) =>
      withOwnerLock(context.db, caller.userId, currentPlan),
    choosePlan: ({ caller, input }) =>
      choosePlan(context, caller.userId, input),
  };
}
