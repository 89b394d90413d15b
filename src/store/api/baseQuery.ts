import {
  QueryStatus,
  type BaseQueryFn,
  type EndpointDefinitions,
  type RootState,
} from '@reduxjs/toolkit/query/react';
import { refusal } from '../../../core/refusals';
import type { Call, Client } from '../client';
import { isNoConnection, type Failure } from '../failure';
import { serverChanged, signedOut, type SessionState } from '../session';

type State = RootState<EndpointDefinitions, string, 'api'> & {
  session: SessionState;
};

/** Other calls may hear of a deletion before it gets its own reply, which has the last word. */
function awaitsDeletion({ api }: State, call: Call): boolean {
  return (
    call.route !== 'deleteAccount' &&
    Object.values(api.mutations).some(
      (mutation) =>
        mutation?.endpointName === 'deleteAccount' &&
        mutation.status === QueryStatus.pending,
    )
  );
}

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

  const asked = (getState() as State).session;
  const outcome = await client(call, signal);
  const state = getState() as State;
  const { generation, revision, token } = state.session;

  if (generation !== asked.generation) {
    return { error: refusal('unauthenticated') };
  }
  if (type === 'mutation') {
    dispatch(serverChanged());
  } else if (revision !== asked.revision && !isNoConnection(outcome.error)) {
    return baseQuery(call, context, options);
  }

  const tokenRefused =
    outcome.error?.error === 'unauthenticated' &&
    token !== null &&
    token === asked.token;
  if (tokenRefused && !awaitsDeletion(state, call)) {
    dispatch(signedOut({ by: 'server' }));
  }
  return outcome;
};
