import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SignedIn } from '../../core/api/accounts';

export interface SessionState {
  /** False until the keychain and the cache have been read. */
  restored: boolean;
  token: string | null;
  /** When a mailed link gave the token, if that was since the app started. */
  linkedAt: number | null;
  /** Counts sign-outs, so that a reply can tell that its account has left. */
  generation: number;
  /** Counts what is known to have changed on the server, so that a reply can tell that it is stale. */
  revision: number;
  endedByServer: boolean;
}

const initialState: SessionState = {
  restored: false,
  token: null,
  linkedAt: null,
  generation: 0,
  revision: 0,
  endedByServer: false,
};

/** Kept in memory. Only the keychain holds the token between launches. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(
      session,
      { payload }: PayloadAction<SignedIn & { linkedAt?: number }>,
    ) {
      session.restored = true;
      session.token = payload.token;
      session.linkedAt = payload.linkedAt ?? null;
      session.endedByServer = false;
    },
    signedOut: (
      session,
      { payload }: PayloadAction<{ by: 'phone' | 'server' }>,
    ) => ({
      ...initialState,
      restored: true,
      generation: session.generation + 1,
      endedByServer: payload.by === 'server',
    }),
    serverChanged(session) {
      session.revision += 1;
    },
  },
});

export const { signedIn, signedOut, serverChanged } = sessionSlice.actions;
