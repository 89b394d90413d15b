import { useEffect, useState } from 'react';

/** A little longer than the phones allow between the two touches of a double tap. */
const DOUBLE_TAP_MS = 350;

/** True for a moment after `words` appear or change. Without words, never. */
export function useJustShown(words: string | undefined): boolean {
  const [settled, setSettled] = useState<string>();

  useEffect(() => {
    if (!words) return;
    const timer = setTimeout(() => setSettled(words), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [words]);

  return !!words && words !== settled;
}
