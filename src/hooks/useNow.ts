import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

const MINUTE_MS = 60_000;

/** The phone's time, read again as each minute begins. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const wait = MINUTE_MS - (now.getTime() % MINUTE_MS);
    const timer = setTimeout(() => setNow(new Date()), wait);
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
