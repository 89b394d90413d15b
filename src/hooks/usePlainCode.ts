import type { Issued } from '../../core/api/codes';
import { useAppSelector } from './useStore';

export type PlainCode = Pick<Issued, 'code' | 'returnCode'>;

/** Null for a code that another phone made, or that has ended. */
export function usePlainCode(codeId: string): PlainCode | null {
  const codes = useAppSelector((state) => state.plainCodes);
  const code = codes.find(({ id }) => id === codeId);
  if (!code) return null;
  const returnCode = codes.find(({ pickupId }) => pickupId === codeId);
  return { code: code.characters, returnCode: returnCode?.characters ?? null };
}
