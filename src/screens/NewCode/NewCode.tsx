import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyLoader } from '../../components/keys/KeyLoader';
import { useExit } from '../../hooks/useExit';
import type { ScreenProps } from '../../lib/screenParams';
import { CodeForm } from './CodeForm';

export function NewCode({ route }: ScreenProps<'NewCode'>): ReactElement {
  const { t } = useTranslation('codes');
  const exit = useExit();
  const { keyId, type } = route.params;
  return (
    <KeyLoader keyId={keyId} title={t('form.title')}>
      {(key, { offline }) => (
        <CodeForm
          of={key}
          type={type}
          offline={offline}
          onIssued={(codeId) => exit.to('CodeReady', { keyId, codeId })}
        />
      )}
    </KeyLoader>
  );
}
