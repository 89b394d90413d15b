import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { codeSchema } from '../../../core/api/codes';
import type { Key } from '../../../core/api/keys';
import { accountsApi } from '../api/accounts';
import { isCodeIssued, isCodeRevoked } from '../api/codes';
import { keysApi } from '../api/keys';
import { movementsApi } from '../api/movements';
import { signedIn, signedOut } from '../session';
import { extendMovements } from './movements';
import { NOTHING_SAVED, type Dated, type SavedState } from './state';

const HISTORY_SAVED = 500;
const TIMELINE_SAVED = 50;
/** More than the largest plan has, so only archived keys ever give way. */
const KEYS_SAVED_IN_DETAIL = 40;

const { getAccount, updateAccount, changePassword } = accountsApi.endpoints;
const { listKeys, getKey, addKey, updateKey, reclaimKey, archiveKey } =
  keysApi.endpoints;
const { listMovements } = movementsApi.endpoints;

/** A key that hasn't changed stays the same object, so that no list is drawn again for it. */
function putKey({ keys }: SavedState, key: Key): void {
  const index = keys.findIndex(({ id }) => id === key.id);
  const kept = keys[index];
  if (kept) keys[index] = copyWithStructuralSharing(kept, key);
  else keys.push(key);
}

function withDetail<Detail extends Dated<unknown>>(
  byKey: Record<string, Detail>,
  keyId: string,
  detail: Detail,
): Record<string, Detail> {
  return Object.fromEntries(
    Object.entries({ ...byKey, [keyId]: detail })
      .sort(([, a], [, b]) => b.updatedAt - a.updatedAt)
      .slice(0, KEYS_SAVED_IN_DETAIL),
  );
}

/** Follows the server's replies, so that a save shows before anything is fetched again. */
export const savedSlice = createSlice({
  name: 'saved',
  initialState: NOTHING_SAVED,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => NOTHING_SAVED)
      .addCase(signedIn, (saved, { payload }) => {
        saved.user = payload.user;
      })
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (saved, { payload }) => {
          saved.user = payload;
        },
      )
      .addMatcher(changePassword.matchFulfilled, ({ user }) => {
        if (user) user.hasPassword = true;
      })
      .addMatcher(listKeys.matchFulfilled, (saved, { payload, meta }) => {
        const { archived } = meta.arg.originalArgs;
        const otherList = saved.keys.filter(
          (key) =>
            (key.state === 'archived') !== archived &&
            !payload.keys.some(({ id }) => id === key.id),
        );
        saved.keys = [...otherList, ...payload.keys];
        saved.listedAt[archived ? 'archived' : 'live'] =
          meta.fulfilledTimeStamp;
      })
      .addMatcher(getKey.matchFulfilled, (saved, { payload, meta }) => {
        const { codes, ...key } = payload;
        putKey(saved, key);
        saved.codes = withDetail(saved.codes, key.id, {
          data: codes,
          updatedAt: meta.fulfilledTimeStamp,
        });
      })
      .addMatcher(addKey.matchFulfilled, (saved, { payload: key, meta }) => {
        const updatedAt = meta.fulfilledTimeStamp;
        putKey(saved, key);
        saved.codes[key.id] = { data: [], updatedAt };
        saved.timelines[key.id] = { data: [], hasMore: false, updatedAt };
      })
      .addMatcher(
        isAnyOf(
          updateKey.matchFulfilled,
          reclaimKey.matchFulfilled,
          archiveKey.matchFulfilled,
        ),
        (saved, { payload }) => putKey(saved, payload),
      )
      .addMatcher(isCodeRevoked, (saved, { meta }) => {
        const { keyId, codeId } = meta.arg.originalArgs;
        const code = saved.codes[keyId]?.data.find(({ id }) => id === codeId);
        if (!code) return;
        code.status = 'revoked';
        code.canReplace = false;
      })
      .addMatcher(isCodeIssued, (saved, { payload, meta }) => {
        // Parsing keeps only a `Code`'s fields, and so drops the characters.
        saved.codes[meta.arg.originalArgs.keyId]?.data.unshift(
          codeSchema.parse(payload),
        );
      })
      .addMatcher(listMovements.matchFulfilled, (saved, { payload, meta }) => {
        const { keyId, from, to } = meta.arg.originalArgs;
        if (from || to) return;
        const fresh = {
          data: payload.pages,
          updatedAt: meta.fulfilledTimeStamp,
        };
        if (keyId) {
          saved.timelines = withDetail(
            saved.timelines,
            keyId,
            extendMovements(saved.timelines[keyId], fresh, TIMELINE_SAVED),
          );
        } else {
          saved.history = extendMovements(saved.history, fresh, HISTORY_SAVED);
        }
      }),
});
