import { ok, outcome } from '../../server/support/client';
import { newEmail } from '../../server/support/rows';

export const PASSWORD = 'seven tall herons';

/** A new account whose address is unproven. It also has the `link` that was mailed. */
export async function signUp(world, email = newEmail()) {
  const { token } = await ok(
    world.client().signUp({ email, password: PASSWORD }),
  );
  return { ...(await world.person(token)), link: await world.nextLink(email) };
}

/** The same account, on another phone. */
export async function signInAgain(world, { email }) {
  const { token } = await ok(
    world.client().signIn({ email, password: PASSWORD }),
  );
  return world.person(token);
}

export async function signInByLink(world, email) {
  await ok(world.client().requestLink({ email }));
  const link = await world.nextLink(email);
  const { token } = await ok(world.client().redeemLink({ token: link }));
  return world.person(token);
}

export const tryPassword = (world, { email }, password) =>
  outcome(world.client().signIn({ email, password }));

export const isSignedIn = async (person) =>
  (await person.getAccount()).status !== 401;
