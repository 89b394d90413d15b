import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyLoader } from '../../components/keys/KeyLoader';
import { usePlainCode } from '../../hooks/usePlainCode';
import type { ScreenProps } from '../../lib/screenParams';
import { EndedCode } from './EndedCode';
import { LiveCode } from './LiveCode';

/** It follows the code: an owner who shows it at a counter sees it being used. */
export function CodeReady({
  navigation,
  route,
}: ScreenProps<'CodeReady'>): ReactElement {
  const { t } = useTranslation('codes');
  const { keyId, codeId } = route.params;
  const plain = usePlainCode(codeId);
  const done = (): void => navigation.goBack();

  return (
    <KeyLoader keyId={keyId} title={t('ready.title')}>
      {(key, remote) => {
        const code = key.codes.find(({ id }) => id === codeId);
        return code && plain ? (
          <LiveCode
            of={key}
            remote={remote}
            code={code}
            plain={plain}
            onDone={done}
          />
        ) : (
          <EndedCode status={code?.status} onDone={done} />
        );
      }}
    </KeyLoader>
  );
}
