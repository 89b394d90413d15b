import type { ReactElement } from 'react';
import type { KeyDetail } from '../../../core/api/keys';
import { useFailureText } from '../../hooks/useFailureText';
import { useKey } from '../../hooks/useKey';
import type { Remote } from '../../hooks/useRemote';
import { ErrorView, LoadingView, Screen } from '../ui';

interface Props {
  keyId: string;
  /** Of the screen that stands in until there is a key. */
  title: string;
  children: (key: KeyDetail, remote: Remote<KeyDetail>) => ReactElement;
}

/** Draws a screen about one key once the server, or the cache, has given it. */
export function KeyLoader({ keyId, title, children }: Props): ReactElement {
  const textOf = useFailureText();
  const remote = useKey(keyId);
  const { data, failure, offline, refresh } = remote;
  if (data) return children(data, remote);
  return (
    <Screen title={title}>
      {failure ? (
        <ErrorView
          message={textOf(failure)}
          offline={offline}
          onRetry={refresh}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
