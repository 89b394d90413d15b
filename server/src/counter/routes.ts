import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { attemptFrom } from './attempt';
import { attend } from './attend';
import { confirmTogether } from './confirmTogether';
import { showShelf } from './shelf';

export function counterRoutes({
  db,
  hasher,
}: Context): Handlers<'validateCode' | 'confirmCode' | 'listHeldFobs'> {
  const confirm = confirmTogether(db);
  return {
    validateCode: async (call) => {
      const attempt = attemptFrom(hasher, 'validate', call);
      const { fobCode, action } = await attend(db, attempt);
      return { fobCode, action };
    },
    confirmCode: (call) => confirm(attemptFrom(hasher, 'confirm', call)),
    listHeldFobs: ({ caller }) => showShelf(db, caller.partnerId),
  };
}
