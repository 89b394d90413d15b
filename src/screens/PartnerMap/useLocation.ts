import { useEffect, useRef, useState } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../services';
import type { LocationResult } from '../../services/location';

export interface PhoneLocation {
  /** Null while the phone is still looking. */
  fix: LocationResult | null;
  locateAgain: () => void;
  /** Looks again when the user comes back from there. */
  openSettings: () => unknown;
}

export function useLocation(): PhoneLocation {
  const { location, links } = useServices();
  const [fix, setFix] = useState<LocationResult | null>(null);
  const inSettings = useRef(false);

  const looking = fix === null;
  useEffect(() => {
    if (looking) void location.locate().then(setFix);
  }, [location, looking]);

  // Android's permission prompt also ends in a return to the front, which must not prompt again.
  useOnForeground(() => {
    if (inSettings.current) setFix(null);
    inSettings.current = false;
  });

  return {
    fix,
    locateAgain: () => setFix(null),
    openSettings() {
      inSettings.current = true;
      return links.openSettings();
    },
  };
}
