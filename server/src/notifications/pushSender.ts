import type { Notice } from '../../../core/api/notifications';

export interface Push {
  ownerId: string;
  notice: Notice;
}

/**
 * A way to reach owners' phones. Every server process hands each notification
 * to its own sender, so a phone may get one twice, and drops the repeat by id.
 */
export interface PushSender {
  /** Resolves once the pushes are on their way, not when they have arrived. */
  send: (pushes: Push[]) => Promise<void>;
  close: () => void;
}

/** What a sender reports back. */
export interface PushEvents {
  /** A phone has the notice, so it need not go by e-mail. */
  acknowledged: (noticeId: string) => void;
  /** One of this owner's phones can be reached again, and may have missed some. */
  reachable: (ownerId: string) => void;
}
