import { isAnyOf } from '@reduxjs/toolkit';
import type { Reply, Sent } from '../../../core/api/routes';
import { api } from './api';

interface CodeOfKey {
  keyId: string;
  codeId: string;
}

const codesApi = api.injectEndpoints({
  endpoints: (build) => ({
    issueCode: build.mutation<
      Reply<'issueCode'>,
      Sent<'issueCode'> & { keyId: string }
    >({
      query: ({ keyId, ...input }) => ({
        route: 'issueCode',
        id: keyId,
        input,
      }),
      invalidatesTags: ['Key', 'Plan'],
    }),
    replaceCode: build.mutation<Reply<'replaceCode'>, CodeOfKey>({
      query: ({ codeId }) => ({ route: 'replaceCode', id: codeId }),
      invalidatesTags: ['Key', 'Plan'],
    }),
    revokeCode: build.mutation<Reply<'revokeCode'>, CodeOfKey>({
      query: ({ codeId }) => ({ route: 'revokeCode', id: codeId }),
      invalidatesTags: ['Key', 'Plan'],
    }),
  }),
});

const { issueCode, replaceCode, revokeCode } = codesApi.endpoints;

export const isCodeIssued = isAnyOf(
  issueCode.matchFulfilled,
  replaceCode.matchFulfilled,
);
export const isCodeRevoked = isAnyOf(
  revokeCode.matchFulfilled,
  replaceCode.matchFulfilled,
);

export const {
  useIssueCodeMutation,
  useReplaceCodeMutation,
  useRevokeCodeMutation,
} = codesApi;
