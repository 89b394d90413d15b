import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { applyAsPartner } from './apply';
import { searchPartners } from './search';

export function partnerRoutes({
  db,
}: Context): Handlers<'searchPartners' | 'applyAsPartner'> {
  return {
    searchPartners: async ({ input }) => ({
      partners: await searchPartners(db, input),
    }),
    applyAsPartner: ({ input }) => applyAsPartner(db, input),
  };
}
