import type { Reply, Sent } from '../../../core/api/routes';
import { api } from './api';

export const { useGetPlanQuery, useChoosePlanMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getPlan: build.query<Reply<'getPlan'>, void>({
      query: () => ({ route: 'getPlan' }),
      providesTags: ['Plan'],
    }),
    choosePlan: build.mutation<Reply<'choosePlan'>, Sent<'choosePlan'>>({
      query: (input) => ({ route: 'choosePlan', input }),
      invalidatesTags: ['Plan'],
    }),
  }),
});
