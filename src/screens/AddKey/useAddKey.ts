import { useEffect, useEffectEvent } from 'react';
import type { Key } from '../../../core/api/keys';
import type { Input } from '../../../core/api/routes';
import { useKeys } from '../../hooks/useKeys';
import { useAddKeyMutation } from '../../store/api/keys';

/** A key whose reply was lost counts as added once the server lists it. */
export function useAddKey(
  onAdded: (key: Key) => void,
): (key: Input<'addKey'>) => Promise<void> {
  const [addKey, { isError, originalArgs: sent }] = useAddKeyMutation();
  const addedAnyway = useKeys().data?.find(
    ({ fobCode, label }) =>
      isError && fobCode === sent?.fobCode && label === sent.label,
  );

  const onListed = useEffectEvent(onAdded);
  useEffect(() => {
    if (addedAnyway) onListed(addedAnyway);
  }, [addedAnyway]);

  return (key) => addKey(key).unwrap().then(onAdded);
}
