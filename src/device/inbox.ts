interface Inbox {
  put: (value: string) => void;
  listen: (handler: (value: string) => void) => () => void;
}

/**
 * A link or a tap can come before the app is ready for it. The latest waits
 * here for the first handler, and is handed over once.
 */
export function createInbox(): Inbox {
  const handlers = new Set<(value: string) => void>();
  let waiting: string | null = null;

  const handOver = () => {
    const value = waiting;
    if (value === null || handlers.size === 0) return;
    waiting = null;
    handlers.forEach((handler) => handler(value));
  };

  return {
    put(value) {
      waiting = value;
      handOver();
    },
    listen(handler) {
      handlers.add(handler);
      void Promise.resolve().then(handOver);
      return () => handlers.delete(handler);
    },
  };
}
