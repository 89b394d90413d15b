import type { Reply, Sent } from '../../../core/api/routes';
import { api } from './api';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<Reply<'signUp'>, Sent<'signUp'>>({
      query: (input) => ({ route: 'signUp', input }),
    }),
    signIn: build.mutation<Reply<'signIn'>, Sent<'signIn'>>({
      query: (input) => ({ route: 'signIn', input }),
    }),
    requestLink: build.mutation<Reply<'requestLink'>, Sent<'requestLink'>>({
      query: (input) => ({ route: 'requestLink', input }),
    }),
    getAccount: build.query<Reply<'getAccount'>, void>({
      query: () => ({ route: 'getAccount' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<
      Reply<'updateAccount'>,
      Sent<'updateAccount'>
    >({
      query: (input) => ({ route: 'updateAccount', input }),
      invalidatesTags: ['Account'],
    }),
    changePassword: build.mutation<
      Reply<'changePassword'>,
      Sent<'changePassword'>
    >({
      query: (input) => ({ route: 'changePassword', input }),
      invalidatesTags: ['Account'],
    }),
    deleteAccount: build.mutation<
      Reply<'deleteAccount'>,
      Sent<'deleteAccount'>
    >({
      query: (input) => ({ route: 'deleteAccount', input }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestLinkMutation,
  useUpdateAccountMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
} = accountsApi;
