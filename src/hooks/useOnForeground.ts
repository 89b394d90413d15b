import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the app comes back to the front. */
export function useOnForeground(handler: () => void): void {
  const onForeground = useEffectEvent(handler);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => listener.remove();
  }, []);
}
