import { shallowEqual } from 'react-redux';
import type { SignedIn } from '../../core/api/accounts';
import { accountsApi } from './api/accounts';
import { api } from './api/api';
import type { CallResult } from './client';
import { plainCodesRestored } from './plainCodes';
import type { AppThunk, Listen } from './reducer';
import { refreshAll } from './refresh';
import { signedIn, signedOut } from './session';

const { signIn, signUp, deleteAccount } = accountsApi.endpoints;

/**
 * Needs no network. The keychain counts only beside the same account's cache:
 * on iOS it outlives a reinstall, and a reinstalled app must be signed out.
 */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { keychain }) => {
    const { session, codes } = await keychain.read();
    const { user } = getState().saved;
    if (user && session?.userId === user.id) {
      dispatch(plainCodesRestored(codes));
      dispatch(signedIn({ token: session.token, user }));
    } else {
      dispatch(signedOut({ by: 'phone' }));
    }
  };

/** Nobody waits for it. Offline, the forgotten token lapses on the server by itself. */
export const endOnServer =
  (token: string): AppThunk =>
  (_dispatch, _getState, { client }) => {
    void client({ route: 'signOut', token });
  };

export const signOut = (): AppThunk => (dispatch, getState) => {
  const { token } = getState().session;
  dispatch(signedOut({ by: 'phone' }));
  if (token) dispatch(endOnServer(token));
};

/**
 * Not an endpoint, whose reply would be dropped if the phone's session ended
 * meanwhile: a link works only once.
 */
export const redeemLink =
  (token: string): AppThunk<Promise<CallResult<SignedIn>>> =>
  (_dispatch, _getState, { client }) =>
    client({ route: 'redeemLink', input: { token } }) as Promise<
      CallResult<SignedIn>
    >;

/** Takes up the session that a link gave, and ends the one that the phone had. */
export const signInByLink =
  (offered: SignedIn): AppThunk =>
  (dispatch, getState) => {
    const { saved, session } = getState();
    if (saved.user && saved.user.id !== offered.user.id) {
      dispatch(signedOut({ by: 'phone' }));
    }
    dispatch(signedIn({ ...offered, linkedAt: Date.now() }));
    dispatch(refreshAll());
    if (session.token) dispatch(endOnServer(session.token));
  };

/** Keeps the keychain, the fetched data and the tray in step with the session. */
export function followSession(listen: Listen): void {
  for (const endpoint of [signIn, signUp]) {
    listen({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(signedIn(payload)),
    });
  }
  listen({
    matcher: deleteAccount.matchFulfilled,
    effect: (_, { dispatch }) => void dispatch(signedOut({ by: 'phone' })),
  });
  listen({
    actionCreator: signedIn,
    effect: ({ payload: { token, user } }, { extra }) =>
      extra.keychain.write('session', { userId: user.id, token }),
  });
  listen({
    predicate: (_, state, previous) =>
      state.session.token !== null &&
      !shallowEqual(state.plainCodes, previous.plainCodes),
    effect: (_, store) =>
      store.extra.keychain.write('codes', store.getState().plainCodes),
  });
  listen({
    actionCreator: signedOut,
    effect: async (_, { dispatch, extra }) => {
      extra.keychain.clear();
      dispatch(api.util.resetApiState());
      await extra.notifier.clear();
    },
  });
}
