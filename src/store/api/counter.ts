import type { Reply, Sent } from '../../../core/api/routes';
import { api } from './api';

/** Try again repeats a press with the same key, so nothing is recorded twice. */
type Press = Sent<'confirmCode'> & { idempotencyKey: string };

export const {
  useValidateCodeMutation,
  useConfirmCodeMutation,
  useListHeldFobsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    validateCode: build.mutation<Reply<'validateCode'>, Press>({
      query: ({ idempotencyKey, ...input }) => ({
        route: 'validateCode',
        input,
        idempotencyKey,
      }),
    }),
    confirmCode: build.mutation<Reply<'confirmCode'>, Press>({
      query: ({ idempotencyKey, ...input }) => ({
        route: 'confirmCode',
        input,
        idempotencyKey,
      }),
      invalidatesTags: ['Shelf'],
    }),
    listHeldFobs: build.query<Reply<'listHeldFobs'>, void>({
      query: () => ({ route: 'listHeldFobs' }),
      providesTags: ['Shelf'],
    }),
  }),
});
