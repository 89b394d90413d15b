import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { attemptFrom } from './attempt';
import { attend } from './attend';
import { showShelf } from './shelf';

export function counterRoutes({
  db,
  hasher,
}: Context): Handlers<'validateCode' | 'confirmCode' | 'listHeldFobs'> {
  return {
    validateCode: async (call) => {
      const attempt = attemptFrom(hasher, 'validate', call);
      const { fobCode, action } = await attend(db, attempt);
      return { fobCode, action };
    },
    confirmCode: (call) => attend(db, attemptFrom(hasher, 'confirm', call)),
    listHeldFobs: ({ caller }) => showShelf(db, caller.partnerId),
  };
}
