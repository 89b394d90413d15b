import { useEffect, useRef } from 'react';
import type { Notice } from '../../core/api/notifications';
import { toast } from '../lib/toast';
import { useServices } from '../services';
import { refreshAll, refreshKey } from '../store/refresh';
import { useAppDispatch, useAppSelector } from './useStore';

/** Receives an owner's notices while mounted. */
export function usePush(): void {
  const { push, notifier } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(({ session }) => session.token);
  const seenIds = useRef(new Set<string>());

  useEffect(() => {
    if (!token) return;
    let listening = true;

    // A notice that reached the app isn't mailed, so it must show one way or the other.
    async function show(notice: Notice): Promise<void> {
      const showInApp = () => toast.info(`${notice.title}. ${notice.body}`);
      const permission = await notifier.permission();
      if (!listening) return;
      if (permission === 'granted')
        await notifier.show(notice).catch(showInApp);
      else showInApp();
    }

    // Handlers first: notices may be waiting when the line comes up.
    const stops = [
      push.onMessage((notice) => {
        if (seenIds.current.has(notice.id)) return;
        seenIds.current.add(notice.id);
        void show(notice);
        dispatch(refreshAll());
        void dispatch(refreshKey(notice.keyId));
      }),
      push.onConnectionChange(() => dispatch(refreshAll())),
      push.register(token),
    ];
    return () => {
      listening = false;
      stops.forEach((stop) => stop());
    };
  }, [dispatch, notifier, push, token]);
}
