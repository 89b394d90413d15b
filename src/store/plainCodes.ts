import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Code } from '../../core/api/codes';
import { isCodeIssued, isCodeRevoked } from './api/codes';
import { keysApi } from './api/keys';
import { signedOut } from './session';

export const plainCodesSchema = z.array(
  z.object({
    id: z.string(),
    keyId: z.string(),
    characters: z.string(),
    /** On a return code drawn with its pickup code: that code's id. */
    pickupId: z.string().nullable(),
  }),
);
type PlainCodes = z.infer<typeof plainCodesSchema>;

/** A return code isn't listed until the pickup, and lives while its pickup code does. */
function isLive(plain: PlainCodes[number], listed: Code[]): boolean {
  return listed.some(
    ({ id, status }) =>
      status === 'active' && (id === plain.id || id === plain.pickupId),
  );
}

const { getKey, listKeys } = keysApi.endpoints;

/**
 * The characters of the codes that this phone made, which the server can't show
 * again. They are kept in the keychain, never in the cache. Only the server's
 * word drops one: the phone's clock may be wrong.
 */
export const plainCodesSlice = createSlice({
  name: 'plainCodes',
  initialState: (): PlainCodes => [],
  reducers: {
    plainCodesRestored: (_, { payload }: PayloadAction<PlainCodes>) => payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => [])
      .addMatcher(isCodeRevoked, (codes, { meta }) => {
        const { codeId } = meta.arg.originalArgs;
        return codes.filter(
          ({ id, pickupId }) => id !== codeId && pickupId !== codeId,
        );
      })
      .addMatcher(isCodeIssued, (codes, { payload, meta }) => {
        const { keyId } = meta.arg.originalArgs;
        const { id, code, returnCode, returnCodeId } = payload;
        codes.push({ id, keyId, characters: code, pickupId: null });
        if (returnCode && returnCodeId) {
          codes.push({
            id: returnCodeId,
            keyId,
            characters: returnCode,
            pickupId: id,
          });
        }
      })
      .addMatcher(getKey.matchFulfilled, (codes, { payload: key }) =>
        codes.filter(
          (plain) => plain.keyId !== key.id || isLive(plain, key.codes),
        ),
      )
      .addMatcher(listKeys.matchFulfilled, (codes, { payload, meta }) =>
        meta.arg.originalArgs.archived
          ? codes
          : codes.filter(({ keyId }) =>
              payload.keys.some(({ id }) => id === keyId),
            ),
      ),
});

export const { plainCodesRestored } = plainCodesSlice.actions;
