import { useEffect, useState, type ReactElement } from 'react';
import { DateTime } from 'luxon';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Cell } from '../../standIns/signals';
import { useCell } from '../useCell';

const readClock = (): string => DateTime.now().toFormat('HH:mm');

/** Drawn over the app, as on a phone, so that content which strays under them shows. */
export function SystemBars({
  offline,
}: {
  offline: Cell<boolean>;
}): ReactElement {
  const Network = useCell(offline) ? Plane : Wifi;
  const [time, setTime] = useState(readClock);

  useEffect(() => {
    const ticking = setInterval(() => setTime(readClock()), 1000);
    return () => clearInterval(ticking);
  }, []);

  return (
    <div aria-hidden>
      <div className="status-bar">
        <time>{time}</time>
        <Network size={16} />
        <BatteryFull size={22} />
      </div>
      <div className="home-bar" />
    </div>
  );
}
