import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { refusal } from '../../../core/refusals';
import type { Call, Client } from '../client';
import { isNoConnection, type Failure } from '../failure';
import { serverChanged, signedOut, type SessionState } from '../session';

/**
 * Guarantees that no reply reaches the store after its account has signed out,
 * or after a change that it can't have seen: that question is asked again.
 */
export const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (
  call,
  context,
  options,
) => {
  const { dispatch, getState, signal, type } = context;
  const { client } = context.extra as { client: Client };
  const session = () => (getState() as { session: SessionState }).session;

  const asked = session();
  const outcome = await client(call, signal);
  const { generation, revision, token } = session();

  if (generation !== asked.generation) {
    return { error: refusal('unauthenticated') };
  }
  if (type === 'mutation') {
    dispatch(serverChanged());
  } else if (revision !== asked.revision && !isNoConnection(outcome.error)) {
    return baseQuery(call, context, options);
  }

  // A link may have replaced the token that was refused.
  const tokenInUse = token !== null && token === asked.token;
  if (outcome.error?.error === 'unauthenticated' && tokenInUse) {
    dispatch(signedOut({ by: 'server' }));
  }
  return outcome;
};
