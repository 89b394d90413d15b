import type { ReactElement } from 'react';
import type { KeyDetail } from '../../../core/api/keys';
import { useKey } from '../../hooks/useKey';
import type { Remote } from '../../hooks/useRemote';
import { NotLoaded } from '../remote/NotLoaded';
import { Screen } from '../ui';

interface Props {
  keyId: string;
  /** Of the screen that stands in until there is a key. */
  title: string;
  children: (key: KeyDetail, remote: Remote<KeyDetail>) => ReactElement;
}

/** Draws a screen about one key once the server, or the cache, has given it. */
export function KeyLoader({ keyId, title, children }: Props): ReactElement {
  const remote = useKey(keyId);
  if (remote.data) return children(remote.data, remote);
  return (
    <Screen title={title}>
      <NotLoaded of={remote} />
    </Screen>
  );
}
