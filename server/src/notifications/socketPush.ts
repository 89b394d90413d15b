import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { PUSH_EVENT } from '../../../core/api/notifications';
import { MAX_BODY_BYTES } from '../../../core/api/route';
import { createCallerFinder, type Caller } from '../accounts/callers';
import type { Context } from '../context';
import { Session } from '../db/models';
import type { PushEvents, PushSender } from './pushSender';

const ROLL_CALL_MS = 15_000;
const ACKNOWLEDGEMENT_MS = 10_000;

type Events = DefaultEventsMap;
type Phone = Socket<Events, Events, Events, Caller>;

/** Reaches the phones that have the app open and are connected to this process. */
export function socketPushSender(
  { db, log }: Context,
  events: PushEvents,
  server: HttpServer,
): PushSender {
  const io = new Server<Events, Events, Events, Caller>(server, {
    serveClient: false,
    maxHttpBufferSize: MAX_BODY_BYTES,
    connectTimeout: 10_000,
  });

  const findCaller = createCallerFinder(db);
  io.use((phone, next) => {
    const token: unknown = phone.handshake.auth.token;
    findCaller(typeof token === 'string' ? token : '').then(
      (caller) => {
        if (!caller) return next(new Error('unauthenticated'));
        phone.data = caller;
        next();
      },
      () => next(new Error('unavailable')),
    );
  });

  io.on('connection', (phone) => {
    void phone.join(phone.data.userId);
    events.reachable(phone.data.userId);
  });

  const { sockets, adapter } = io.of('/');
  const phonesOf = (ownerId: string): Phone[] =>
    [...(adapter.rooms.get(ownerId) ?? [])].flatMap(
      (id) => sockets.get(id) ?? [],
    );

  // Losing its line is how an idle phone learns that its sign-in has ended.
  const rollCall = setInterval(() => {
    dropSignedOut([...sockets.values()]).catch((err: unknown) =>
      log.warn({ err }, 'phones not checked'),
    );
  }, ROLL_CALL_MS);

  return {
    send: async (pushes) => {
      await dropSignedOut(pushes.flatMap(({ ownerId }) => phonesOf(ownerId)));
      for (const { ownerId, notice } of pushes) {
        for (const phone of phonesOf(ownerId)) {
          phone
            .timeout(ACKNOWLEDGEMENT_MS)
            .emit(PUSH_EVENT, notice, (timedOut: Error | null) => {
              if (!timedOut) events.acknowledged(notice.id);
            });
        }
      }
    },
    close: () => {
      clearInterval(rollCall);
      // Closing the transports, not the sockets, makes the phones reconnect.
      io.engine.close();
    },
  };
}

/** A session may have ended through any process, so the database is asked. */
async function dropSignedOut(phones: Phone[]): Promise<void> {
  if (phones.length === 0) return;
  const sessions = await Session.findAll({
    attributes: ['id'],
    where: { id: [...new Set(phones.map((phone) => phone.data.sessionId))] },
    raw: true,
  });
  const live = new Set(sessions.map((session) => session.id));
  for (const phone of phones) {
    if (!live.has(phone.data.sessionId)) phone.disconnect(true);
  }
}
