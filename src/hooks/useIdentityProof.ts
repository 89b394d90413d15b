import { useState } from 'react';
import { z } from 'zod';
import { signInSchema } from '../../core/api/accounts';
import { LINK_MINUTES } from '../../core/signIn';
import { fieldProblemOf, toFailure } from '../store/failure';
import { useAppSelector } from './useStore';
import { useUser } from './useUser';

export interface IdentityProof {
  /** `nothing` just after a sign-in by link; `link` where there is no password to give. */
  needs: 'nothing' | 'password' | 'link';
  /** The rule for the form's `currentPassword` field. */
  currentPassword: z.ZodType<string | undefined, string>;
  /** Learns from a failure whether the server finds the link too old by now. */
  heed: (caught: unknown) => void;
}

const notSent = z.string().transform(() => undefined);

/** What changing the password or deleting the account takes, besides being signed in. */
export function useIdentityProof(): IdentityProof {
  const { hasPassword } = useUser();
  const linkedAt = useAppSelector(({ session }) => session.linkedAt ?? 0);
  const [tooOld, setTooOld] = useState(
    () => Date.now() - LINK_MINUTES * 60_000,
  );

  const withoutLink = hasPassword ? 'password' : 'link';
  const needs = linkedAt > tooOld ? 'nothing' : withoutLink;
  return {
    needs,
    currentPassword:
      needs === 'password' ? signInSchema.shape.password : notSent,
    heed(caught) {
      if (fieldProblemOf(toFailure(caught))?.field === 'currentPassword') {
        setTooOld(Math.max(tooOld, linkedAt));
      }
    },
  };
}
