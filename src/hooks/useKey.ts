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
  const archivedAsOf = useAppSelector(({ saved }) => saved.listedAt.archived);

  const shown = useMemo(() => {
    // An archived key has no active codes, so the list alone tells all of it.
    if (!key || (!codes && key.state !== 'archived')) return undefined;
    return {
      data: { ...key, codes: codes?.data ?? [] },
      updatedAt: codes?.updatedAt ?? archivedAsOf,
    };
  }, [key, codes, archivedAsOf]);
  return useSaved(shown, useGetKeyQuery(keyId));
}
