import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldBadge } from '../../components/fobs/HeldBadge';
import { ErrorView, LoadingView, Screen } from '../../components/ui';
import { useFailureText } from '../../hooks/useFailureText';
import { useRemote } from '../../hooks/useRemote';
import { useListHeldFobsQuery } from '../../store/api/counter';
import { FobList } from './FobList';

export function HeldHere(): ReactElement {
  const { t } = useTranslation('heldHere');
  const failureText = useFailureText();
  const shelf = useRemote(useListHeldFobsQuery());
  const { data, failure } = shelf;
  return (
    <Screen
      title={t('title')}
      actions={data && <HeldBadge shelf={data} />}
      scroll={!data}
    >
      {shelf.loading && <LoadingView />}
      {failure && (
        <ErrorView
          message={failureText(failure)}
          offline={shelf.offline}
          onRetry={shelf.refresh}
        />
      )}
      {data && <FobList fobs={data.fobs} shelf={shelf} />}
    </Screen>
  );
}
