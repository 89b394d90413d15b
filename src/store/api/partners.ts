import type { Partner } from '../../../core/api/partners';
import type { Input, Reply, Sent } from '../../../core/api/routes';
import { api } from './api';

export const { useSearchPartnersQuery, useApplyAsPartnerMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      searchPartners: build.query<Partner[], Input<'searchPartners'>>({
        query: (input) => ({ route: 'searchPartners', input }),
        transformResponse: (reply: Reply<'searchPartners'>) => reply.partners,
        providesTags: ['Partners'],
      }),
      applyAsPartner: build.mutation<
        Reply<'applyAsPartner'>,
        Sent<'applyAsPartner'>
      >({
        query: (input) => ({ route: 'applyAsPartner', input }),
      }),
    }),
  });
