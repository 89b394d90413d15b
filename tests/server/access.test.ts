import { ROUTES } from '../../core/api/routes';
import { createApp } from '../../server/src/app';
import { clientFor } from './support/client';
import { addOwner, addStaff } from './support/rows';
import { sampleCalls } from './support/samples';
import { useServer } from './support/server';

const server = useServer();

/**
 * The status for: no session, another owner, another shop's staff, the staff
 * who hold the key, and its owner.
 */
const ACCESS = {
  'GET /health': [200, 200, 200, 200, 200],
  'GET /auth/link': [200],
  'GET /auth/link.js': [200],
  'POST /auth/signup': [201, 409, 409, 409, 409],
  'POST /auth/login': [401, 401, 401, 401, 401],
  'POST /auth/magic-link': [202, 202, 202, 202, 202],
  'POST /auth/magic-link/redeem': [401, 401, 401, 401, 401],
  'POST /partner-applications': [201, 201, 201, 201, 201],
  'POST /auth/logout': [401, 204, 204, 204, 204],
  'GET /account': [401, 200, 200, 200, 200],
  'PATCH /account': [401, 200, 200, 200, 200],
  'POST /account/password': [401, 204, 204, 204, 204],
  'POST /account/deletion': [401, 204, 204, 204, 204],
  'GET /keys': [401, 200, 403, 403, 200],
  'POST /keys': [401, 201, 403, 403, 409],
  'GET /keys/:id': [401, 404, 403, 403, 200],
  'PATCH /keys/:id': [401, 404, 403, 403, 200],
  'POST /keys/:id/reclaim': [401, 404, 403, 403, 409],
  'POST /keys/:id/archive': [401, 404, 403, 403, 409],
  'POST /keys/:id/codes': [401, 404, 403, 403, 201],
  'POST /codes/:id/revoke': [401, 404, 403, 403, 200],
  'POST /codes/:id/replace': [401, 404, 403, 403, 201],
  'GET /partners': [401, 200, 403, 403, 200],
  'GET /movements': [401, 404, 403, 403, 200],
  'GET /notifications': [401, 200, 403, 403, 200],
  'GET /subscription': [401, 200, 403, 403, 200],
  'POST /subscription': [401, 409, 403, 403, 409],
  'POST /codes/validate': [401, 403, 409, 200, 403],
  'POST /codes/confirm': [401, 403, 409, 200, 403],
  'GET /counter/fobs': [401, 403, 200, 200, 403],
};

function routesOf(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesOf(handle) : [];
    return Object.keys(route.methods).map(
      (method) => `${method.toUpperCase()} ${route.path}`,
    );
  });
}

test('every route that Express serves is in the table', () => {
  expect(routesOf(createApp(server.context).router).sort()).toEqual(
    Object.keys(ACCESS).sort(),
  );
});

test.each(Object.entries(ROUTES))(
  'who may call %s',
  async (name, { method, path }) => {
    const { owner, staff, samples } = await sampleCalls(server);
    const nobody = clientFor({ baseURL: server.baseURL });
    const callers = [
      nobody,
      await addOwner(server),
      await addStaff(server),
      staff,
      owner,
    ];

    const statuses = [];
    for (const caller of callers)
      statuses.push((await caller[name](samples[name])).status);
    expect(statuses).toEqual(ACCESS[`${method.toUpperCase()} ${path}`]);
  },
);

test.each(['/auth/link', '/auth/link.js'])(
  'anyone may open %s',
  async (path) => {
    expect([(await fetch(server.baseURL + path)).status]).toEqual(
      ACCESS[`GET ${path}`],
    );
  },
);

test('an owner’s lists hold nothing of another owner', async () => {
  await sampleCalls(server);
  const other = await addOwner(server);
  expect((await other.listKeys()).body.keys).toEqual([]);
  expect((await other.listMovements()).body.movements).toEqual([]);
  expect((await other.listNotifications()).body.notifications).toEqual([]);
});

test('the sign-in page may load its script where PUBLIC_URL is plain http', async () => {
  const { headers } = await fetch(`${server.baseURL}/auth/link`);
  const policy = headers.get('Content-Security-Policy');
  expect(policy).toContain("script-src 'self'");
  expect(policy).not.toContain('upgrade-insecure-requests');
});
