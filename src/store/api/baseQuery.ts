import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { RouteName } from '../../../core/api/routes';
import { refusal } from '../../../core/refusals';
import type { Call, Client } from '../client';
import { isNoConnection, type Failure } from '../failure';
import {
  serverChanged,
  signedOut,
  tokenRetiring,
  type SessionState,
} from '../session';

/** Other calls may hear `unauthenticated` before these get their own reply. */
const RETIRES_TOKEN: RouteName[] = ['redeemLink', 'deleteAccount'];

/**
 * Guarantees that no reply reaches the store after its account has signed out,
 * or after something that it can't have seen was saved.
 */
export const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (
  call,
  context,
  options,
) => {
  const { dispatch, getState, signal, type } = context;
  const { client } = context.extra as { client: Client };
  const session = () => (getState() as { session: SessionState }).session;
  const retires = RETIRES_TOKEN.includes(call.route);

  const before = session();
  if (retires) dispatch(tokenRetiring(true));
  const outcome = await client(call, signal);
  if (session().generation !== before.generation) {
    return { error: refusal('unauthenticated') };
  }
  if (retires) dispatch(tokenRetiring(false));
  const after = session();

  if (type === 'mutation') dispatch(serverChanged());
  else if (
    after.revision !== before.revision &&
    !isNoConnection(outcome.error)
  ) {
    return baseQuery(call, context, options);
  }

  if (
    outcome.error?.error === 'unauthenticated' &&
    after.token !== null &&
    after.token === before.token &&
    !after.retiringToken
  ) {
    dispatch(signedOut({ by: 'server' }));
  }
  return outcome;
};
