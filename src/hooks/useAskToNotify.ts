import { useServices } from '../services';

/** For after the first key, when there is something to be notified of. */
export function useAskToNotify(): () => void {
  const { notifier } = useServices();

  async function ask(): Promise<void> {
    if ((await notifier.permission()) === 'askable') {
      await notifier.requestPermission();
    }
  }
  return () => void ask();
}
