import axios from 'axios';
import { useEffect, useState } from 'react';
import type { Backstage } from '../../backstage';

const POLL_MS = 1000;

export function useBackstage(): Backstage & { reachable: boolean } {
  const [backstage, setBackstage] = useState<Backstage>({ fobs: [], mail: [] });
  const [reachable, setReachable] = useState(true);

  useEffect(() => {
    const poll = (): void => {
      axios.get<Backstage>('/backstage').then(
        ({ data }) => {
          setBackstage(data);
          setReachable(true);
        },
        () => setReachable(false),
      );
    };
    poll();
    const polling = setInterval(poll, POLL_MS);
    return () => clearInterval(polling);
  }, []);

  return { ...backstage, reachable };
}
