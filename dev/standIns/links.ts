import type { LinksService } from '../../src/services/links';
import { createCell, createLaunchChannel, type Cell } from './signals';

export interface StandInLinks {
  service: LinksService;
  /** Opens a `keygreet://` address. Before the app starts, it is the launching link. */
  open: (url: string) => void;
  /** How often the app has opened the phone's settings. */
  settingsOpened: Cell<number>;
}

export function createLinks(): StandInLinks {
  const opened = createLaunchChannel<string>();
  const settingsOpened = createCell(0);
  return {
    open: opened.emit,
    settingsOpened,
    service: {
      onOpen: opened.listen,
      openSettings() {
        settingsOpened.set(settingsOpened.get() + 1);
        return Promise.resolve();
      },
    },
  };
}
