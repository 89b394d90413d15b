import { ConnectionError } from 'sequelize';

/** Why a process can't go on, in one line that names the setting to look at. */
export function explainFailure(error: unknown): string {
  if (error instanceof ConnectionError) {
    return `DATABASE_URL: Can't connect to PostgreSQL (${error.message || error.name})`;
  }
  if (!(error instanceof Error)) return String(error);
  const { syscall } = error as NodeJS.ErrnoException;
  return syscall === 'listen' || syscall === 'getaddrinfo'
    ? `HOST, PORT: ${error.message}`
    : error.message;
}
