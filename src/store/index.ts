import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Services } from '../services';
import { api } from './api/api';
import { createClient } from './client';
import { createKeychain } from './keychain';
import {
  createReducer,
  type AppDispatch,
  type AppState,
  type Outside,
} from './reducer';
import { saveKeysAhead } from './refresh';
import { signedOut } from './session';
import { followSession, restoreSession } from './sessionFlow';

/** One for each `App`, so that two phones on one page share nothing. */
export function createStore(services: Services): Store<AppState> {
  const outside: Outside = {
    client: createClient(services.server, () => store.getState().session.token),
    keychain: createKeychain(services.secrets),
    notifier: services.notifier,
  };

  const listeners = createListenerMiddleware<AppState, AppDispatch, Outside>({
    extra: outside,
  });
  followSession(listeners.startListening);
  saveKeysAhead(listeners.startListening);

  const store = configureStore({
    reducer: createReducer(services.cache),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: outside },
        // Both walk the whole history on every action. It is parsed JSON, and Immer freezes it.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // Actions carry passwords, tokens and plain codes.
    devTools: false,
  });

  const persistor = persistStore(
    store,
    null,
    () => void store.dispatch(restoreSession()),
  );
  listeners.startListening({
    actionCreator: signedOut,
    // Flushing first leaves no queued write to land after the purge.
    effect: async () =>
      void (await Promise.all([persistor.flush(), persistor.purge()])),
  });
  return store;
}
