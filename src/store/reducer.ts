import {
  combineReducers,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type PersistState,
} from 'redux-persist';
import type { CacheService } from '../services/cache';
import type { NotifierService } from '../services/notifier';
import { api } from './api/api';
import type { Client } from './client';
import type { Keychain } from './keychain';
import { plainCodesSlice } from './plainCodes';
import { savedSlice } from './saved/slice';
import { CACHE_VERSION, type SavedState } from './saved/state';
import { sessionSlice, type SessionState } from './session';

export interface AppState {
  api: ReturnType<typeof api.reducer>;
  session: SessionState;
  plainCodes: ReturnType<typeof plainCodesSlice.reducer>;
  saved: SavedState & { _persist: PersistState };
}

/** What thunks and listeners may reach outside the store. */
export interface Outside {
  client: Client;
  keychain: Keychain;
  notifier: NotifierService;
}

export type AppDispatch = ThunkDispatch<AppState, Outside, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  Outside,
  UnknownAction
>;
export type Listen = TypedStartListening<AppState, AppDispatch, Outside>;

/** Only `saved` is persisted, so no token, password or plain code can be. */
export function createReducer(
  cache: CacheService,
): Reducer<AppState, UnknownAction, Partial<AppState>> {
  return combineReducers({
    api: api.reducer,
    session: sessionSlice.reducer,
    plainCodes: plainCodesSlice.reducer,
    saved: persistReducer(
      {
        key: 'saved',
        storage: cache,
        version: CACHE_VERSION,
        migrate: createMigrate({}),
        // Giving up on a slow read would look like a reinstall, and sign out.
        timeout: 0,
      },
      savedSlice.reducer,
    ),
  });
}
