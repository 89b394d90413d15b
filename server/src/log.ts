import pino, { type DestinationStream, type Level, type Logger } from 'pino';

/**
 * JSON lines. An error is cut down to its name, message and stack, because
 * Sequelize and the body parser hang queries, values and bodies on theirs.
 */
export function createLog(
  level: Level | 'silent' = 'info',
  destination?: DestinationStream,
): Logger {
  const err = (error: unknown): object =>
    error instanceof Error
      ? { name: error.name, message: error.message, stack: error.stack }
      : { message: String(error) };
  return pino({ level, serializers: { err } }, destination);
}
