import { useMemo } from 'react';
import type { KeyDetail } from '../../core/api/keys';
import { useGetKeyQuery } from '../store/api/keys';
import { useSaved, type Remote } from './useRemote';
import { useAppSelector } from './useStore';

export function useKey(keyId: string): Remote<KeyDetail> {
  const key = useAppSelector(({ saved }) =>
    saved.keys.find(({ id }) => id === keyId),
  );
  const codes = useAppSelector(({ saved }) => saved.codes[keyId]);
  const data = useMemo(
    () => key && codes && { ...key, codes: codes.data },
    [key, codes],
  );
  return useSaved({ data, updatedAt: codes?.updatedAt }, useGetKeyQuery(keyId));
}
