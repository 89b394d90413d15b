import { useTranslation } from 'react-i18next';
import { reasonOf, type Failure } from '../store/failure';

/** Puts a failure into words: the server's own, where it gave any. */
export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation('shell');
  return (failure) =>
    failure.error === 'no_connection' ? t('noConnection') : reasonOf(failure);
}
