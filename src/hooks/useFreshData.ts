import { useEffect } from 'react';
import { accountsApi } from '../store/api/accounts';
import { refreshAll, retryAll, selectUnanswered } from '../store/refresh';
import { useOnForeground } from './useOnForeground';
import { useAppDispatch, useAppSelector } from './useStore';

const RETRY_MS = 4000;

/** Keeps a signed-in app up to date. Asking again is how it learns that the network is back. */
export function useFreshData(): void {
  const dispatch = useAppDispatch();
  const unanswered = useAppSelector(selectUnanswered);

  accountsApi.endpoints.getAccount.useQuerySubscription();
  useOnForeground(() => dispatch(refreshAll()));

  useEffect(() => {
    if (!unanswered) return;
    const timer = setInterval(() => dispatch(retryAll()), RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, unanswered]);
}
