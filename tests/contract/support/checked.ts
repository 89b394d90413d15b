import { ROUTES } from '../../../core/api/routes';

const REFUSALS_BY_STATUS = {
  400: ['invalid'],
  401: ['unauthenticated', 'bad_credentials', 'bad_link'],
  402: ['key_limit', 'transaction_limit', 'past_due'],
  403: ['forbidden'],
  404: ['not_found'],
  409: [
    'code_unknown',
    'code_used',
    'code_revoked',
    'code_expired',
    'code_not_yet_valid',
    'fob_mismatch',
    'key_not_here',
    'key_already_held',
    'partner_inactive',
    'partner_full',
    'email_taken',
    'fob_unknown',
    'fob_linked',
    'fob_retired',
    'no_partner',
    'wrong_state',
    'too_many_codes',
    'bad_receipt',
    'keys_still_out',
  ],
  429: ['rate_limited'],
};

function checkRefusal({ status, body, headers }) {
  expect(body).toEqual({
    error: expect.any(String),
    reason: expect.stringMatching(/\w+ \w+/),
  });
  expect(REFUSALS_BY_STATUS[status] ?? []).toContain(body.error);
  if (status === 429) expect(headers['retry-after']).toMatch(/^[1-9]\d*$/);
}

function checkSuccess(route, { status, body }) {
  const sent = body === '' ? undefined : body;
  expect(status).toBe(route.status);
  // Parsing drops unknown fields, so a field too many fails here as well.
  expect(sent).toEqual(route.reply.parse(sent));
}

/** The same client, but a reply that is not of its route's shape fails the test. */
export function checked(client) {
  const calls = Object.entries(ROUTES).map(([name, route]) => [
    name,
    async (input) => {
      const reply = await client[name](input);
      if (reply.status < 300) checkSuccess(route, reply);
      else checkRefusal(reply);
      return reply;
    },
  ]);
  return Object.fromEntries(calls);
}
