import type { Notice } from '../../core/api/notifications';

export interface PushService {
  /** Receives this session's notices until the returned function is called. */
  register: (token: string) => () => void;
  /** A notice may arrive more than once. Returns the way to stop listening. */
  onMessage: (handler: (notice: Notice) => void) => () => void;
  /**
   * The line came up, or went down. Either is a reason to fetch: notices may
   * have been missed, the network may be gone, or the sign-in may have ended.
   */
  onConnectionChange: (handler: (connected: boolean) => void) => () => void;
}
