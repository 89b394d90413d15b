import { useEffect, useRef, useState } from 'react';
import { readFobCode } from '../../../core/fobCode';

/** How long the word about a foreign QR stays once that QR has left the frame. */
const FOREIGN_QR_MS = 2500;

interface FobReader {
  read: (text: string) => void;
  /** A QR that is no fob code is in view, or just was. */
  foreign: boolean;
}

/** Turns the camera's stream of readings into one `onScan` for each fob. */
export function useFobReader(onScan: (fobCode: string) => void): FobReader {
  const [foreign, setForeign] = useState(false);
  const lastFob = useRef<string>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function read(text: string): void {
    const reading = readFobCode(text);
    clearTimeout(timer.current);
    setForeign(!reading.ok);
    if (!reading.ok) {
      timer.current = setTimeout(() => setForeign(false), FOREIGN_QR_MS);
    } else if (reading.value !== lastFob.current) {
      lastFob.current = reading.value;
      onScan(reading.value);
    }
  }

  return { read, foreign };
}
