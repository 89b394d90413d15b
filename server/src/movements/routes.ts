import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { listMovements } from './list';

export function movementRoutes({ db }: Context): Handlers<'listMovements'> {
  return {
    listMovements: ({ caller, input }) =>
      listMovements(db, caller.userId, input),
  };
}
