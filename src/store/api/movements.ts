import type { Reply, Sent } from '../../../core/api/routes';
import { api } from './api';

export type HistoryFilter = Pick<
  Sent<'listMovements'>,
  'keyId' | 'from' | 'to'
>;

export const movementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMovements: build.infiniteQuery<
      Reply<'listMovements'>,
      HistoryFilter,
      { cursor?: string }
    >({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ nextCursor }) =>
          nextCursor ? { cursor: nextCursor } : undefined,
      },
      query: ({ queryArg, pageParam }) => ({
        route: 'listMovements',
        input: { ...queryArg, ...pageParam },
      }),
      providesTags: ['Movements'],
    }),
  }),
});

export const { useListMovementsInfiniteQuery } = movementsApi;
