import type { Presented } from '../../../core/api/counter';
import type { Reply } from '../../../core/api/routes';
import { api } from './api';

/** One press of Check code or Confirm. Try again sends the very same one. */
export type Press = Presented & { idempotencyKey: string };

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
