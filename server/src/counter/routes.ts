import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { attemptFrom } from './attempt';
import { attend } from './attend';
import { confirmTogether } from './confirmTogether';
import { showShelf } from './shelf';

export function counterRoutes(
  context: Context,
): Handlers<'validateCode' | 'confirmCode' | 'listHeldFobs'> {
  const { db, hasher } = context;
  const confirm = confirmTogether(context);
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
