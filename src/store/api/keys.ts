import type { Input, Reply, Sent } from '../../../core/api/routes';
import { api } from './api';

export const keysApi = api.injectEndpoints({
  endpoints: (build) => ({
    listKeys: build.query<Reply<'listKeys'>, Input<'listKeys'>>({
      query: (input) => ({ route: 'listKeys', input }),
      providesTags: ['Keys'],
    }),
    getKey: build.query<Reply<'getKey'>, string>({
      query: (id) => ({ route: 'getKey', id }),
      providesTags: ['Key'],
    }),
    addKey: build.mutation<Reply<'addKey'>, Sent<'addKey'>>({
      query: (input) => ({ route: 'addKey', input }),
      invalidatesTags: ['Keys', 'Plan'],
    }),
    updateKey: build.mutation<
      Reply<'updateKey'>,
      Sent<'updateKey'> & { id: string }
    >({
      query: ({ id, ...input }) => ({ route: 'updateKey', id, input }),
      invalidatesTags: ['Keys', 'Key', 'Movements'],
    }),
    reclaimKey: build.mutation<Reply<'reclaimKey'>, string>({
      query: (id) => ({ route: 'reclaimKey', id }),
      invalidatesTags: ['Keys', 'Key', 'Plan'],
    }),
    archiveKey: build.mutation<Reply<'archiveKey'>, string>({
      query: (id) => ({ route: 'archiveKey', id }),
      invalidatesTags: ['Keys', 'Key', 'Plan'],
    }),
  }),
});

export const {
  useListKeysQuery,
  useGetKeyQuery,
  useLazyGetKeyQuery,
  useAddKeyMutation,
  useUpdateKeyMutation,
  useReclaimKeyMutation,
  useArchiveKeyMutation,
} = keysApi;
