import type { ShareService } from '../../src/services/share';
import { createCell, type Cell } from './signals';

export interface StandInShare {
  service: ShareService;
  /** Oldest first. */
  messages: Cell<string[]>;
}

export function createShare(): StandInShare {
  const messages = createCell<string[]>([]);
  return {
    messages,
    service: {
      send(message) {
        messages.set([...messages.get(), message]);
        return Promise.resolve();
      },
    },
  };
}
