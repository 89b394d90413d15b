import axios from 'axios';
import { ROUTES } from '../../../core/api/routes';

/**
 * One method a route, named as in the table: `client.addKey({ label, fobCode })`,
 * `client.getKey({ id })`, `client.confirmCode({ fobCode, code, press })`, where
 * `press` is the Idempotency-Key. Each resolves to `{ status, body, headers }`.
 * `server` is axios's configuration: a `baseURL`, and perhaps an `adapter`.
 */
export function clientFor(server, token?) {
  const call =
    ({ method, path }) =>
    async ({ id, press, ...input } = {}) => {
      const { status, data, headers } = await axios.request({
        ...server,
        method,
        url: path.replace(':id', id),
        [method === 'get' ? 'params' : 'data']: input,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': press,
        },
        proxy: false,
        validateStatus: null,
      });
      return { status, body: data, headers };
    };
  return Object.fromEntries(
    Object.entries(ROUTES).map(([name, route]) => [name, call(route)]),
  );
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** `ok`, or the name of the refusal. */
export async function outcome(call) {
  const { status, body } = await call;
  return status < 300 ? 'ok' : body.error;
}
