import {
  invalid,
  isSignedIn,
  newEmail,
  ok,
  onBothServers,
  outcome,
  PASSWORD,
  planOf,
  refused,
  repeat,
  signInAgain,
  signInByLink,
  signUp,
  tryPassword,
} from './support';

onBothServers((world) => {
  const signUpWith = (password, email = newEmail()) =>
    world.client().signUp({ email, password });
  const redeem = (token, phone = world.client()) => phone.redeemLink({ token });

  describe('sign-up', () => {
    test('signs in an owner whose address is not proven yet', async () => {
      const { token, user } = await ok(signUpWith(PASSWORD));
      expect(user).toMatchObject({
        role: 'owner',
        partner: null,
        emailProven: false,
        hasPassword: true,
      });
      expect(await ok(world.client(token).getAccount())).toEqual(user);
    });

    test('Sign up as Ana@Example.test, sign in as ana@example.test: one account', async () => {
      const { user } = await ok(signUpWith(PASSWORD, 'Ana@Example.test'));
      const again = await signInAgain(world, { email: 'ana@example.test' });
      expect(again.id).toBe(user.id);
      expect(await outcome(signUpWith(PASSWORD, ' ANA@example.test '))).toBe(
        'email_taken',
      );
    });

    const ofLength = (length) => PASSWORD.repeat(8).slice(0, length);

    test.each([12, 128])(
      'takes a password of %i characters',
      async (length) => {
        expect(await outcome(signUpWith(ofLength(length)))).toBe('ok');
      },
    );

    test.each([
      ['of 11 characters', ofLength(11), 'at least 12'],
      ['of 129 characters', ofLength(129), 'at most 128'],
      ['that is common', 'Qwerty123456', 'too common'],
      ['that is a common one twice', 'passwordpassword', 'too common'],
    ])('refuses a password %s', async (_name, password, cause) => {
      expect(await refused(signUpWith(password))).toEqual(
        invalid('password', cause),
      );
    });
  });

  describe('by password', () => {
    test('a wrong one, an unknown address and an account with none look alike', async () => {
      const attempt = ({ email }) =>
        refused(world.client().signIn({ email, password: 'not the password' }));

      const wrong = await attempt(await signUp(world));

      expect(wrong.error).toBe('bad_credentials');
      expect(await attempt({ email: newEmail() })).toEqual(wrong);
      expect(await attempt(await world.owner())).toEqual(wrong);
    });

    test('it matches however a keyboard composes its letters', async () => {
      const password = 'crème brûlée à deux';
      const { user } = await ok(signUpWith(password.normalize('NFD')));
      expect(await tryPassword(world, user, password.normalize('NFC'))).toBe(
        'ok',
      );
    });

    test('10 wrong ones shut that way in, for that address, for 15 minutes', async () => {
      const [person, other] = await repeat(2, () => signUp(world));
      await repeat(9, () => tryPassword(world, person, 'wrong'));
      expect(await tryPassword(world, person, PASSWORD)).toBe('ok');
      expect(await tryPassword(world, person, 'wrong')).toBe('bad_credentials');

      await world.pass({ minutes: 14 });
      expect(await tryPassword(world, person, PASSWORD)).toBe('rate_limited');
      expect(await tryPassword(world, other, PASSWORD)).toBe('ok');
      expect(await outcome(redeem(person.link, person))).toBe('ok');

      await world.pass({ minutes: 1 });
      expect(await tryPassword(world, person, PASSWORD)).toBe('ok');
    });
  });

  describe('a link', () => {
    test('works once', async () => {
      const { link } = await signUp(world);
      expect(await outcome(redeem(link))).toBe('ok');
      expect(await outcome(redeem(link))).toBe('bad_link');
      expect(await outcome(redeem('never-mailed'))).toBe('bad_link');
    });

    test('lasts 15 minutes', async () => {
      const [prompt, late] = await repeat(2, () => signUp(world));
      await world.pass({ minutes: 14 });
      expect(await outcome(redeem(prompt.link))).toBe('ok');
      await world.pass({ minutes: 1 });
      expect(await outcome(redeem(late.link))).toBe('bad_link');
    });

    test('for an unknown address creates the account when it is redeemed', async () => {
      const person = await signInByLink(world, newEmail());
      expect(await ok(person.getAccount())).toMatchObject({
        role: 'owner',
        emailProven: true,
        hasPassword: false,
      });
      expect(await planOf(person)).toMatchObject({ plan: 'free' });
    });

    test('for an unknown address creates nothing before that', async () => {
      const email = newEmail();
      await ok(world.client().requestLink({ email }));
      expect(await outcome(signUpWith(PASSWORD, email))).toBe('ok');
    });

    test('signs staff in to their shop', async () => {
      const { id, email, partner } = await world.staff();
      const staff = await signInByLink(world, email);
      expect(await ok(staff.getAccount())).toMatchObject({
        id,
        role: 'partner_staff',
        partner,
      });
    });

    test('is not mailed to an address that has 10 open ones', async () => {
      const email = newEmail();
      const outcomes = await repeat(11, () =>
        outcome(world.client().requestLink({ email })),
      );
      expect(outcomes).toEqual([...Array(10).fill('ok'), 'rate_limited']);
    });
  });

  describe('proving an address', () => {
    test('on the phone that signed up keeps its password and sessions', async () => {
      const person = await signUp(world);
      const tablet = await signInAgain(world, person);

      const { user } = await ok(redeem(person.link, person));

      expect(user).toMatchObject({ id: person.id, emailProven: true });
      expect(await isSignedIn(tablet)).toBe(true);
      expect(await tryPassword(world, person, PASSWORD)).toBe('ok');
    });

    test.each([
      ['signed out', () => world.client()],
      ['signed in to another account', () => world.owner()],
    ])(
      'on a phone that is %s shuts out whoever signed up',
      async (_name, phone) => {
        const squatter = await signUp(world);

        const { token, user } = await ok(redeem(squatter.link, await phone()));

        expect(user).toMatchObject({
          id: squatter.id,
          emailProven: true,
          hasPassword: false,
        });
        expect(await isSignedIn(world.client(token))).toBe(true);
        expect(await isSignedIn(squatter)).toBe(false);
        expect(await tryPassword(world, squatter, PASSWORD)).toBe(
          'bad_credentials',
        );
      },
    );

    test('a second time shuts nobody out', async () => {
      const person = await signUp(world);
      await ok(redeem(person.link, person));
      const tablet = await signInAgain(world, person);

      await signInByLink(world, person.email);

      expect(await isSignedIn(tablet)).toBe(true);
      expect(await tryPassword(world, person, PASSWORD)).toBe('ok');
    });
  });

  test('sign-out ends that session alone', async () => {
    const person = await signUp(world);
    const tablet = await signInAgain(world, person);
    await ok(person.signOut());
    expect(await isSignedIn(person)).toBe(false);
    expect(await isSignedIn(tablet)).toBe(true);
  });

  test('the session’s role decides which side of the API is open', async () => {
    const { owner, staff } = await world.keyWithOwner();
    expect(await outcome(world.client().health())).toBe('ok');
    expect(await outcome(world.client().listKeys())).toBe('unauthenticated');
    expect(await outcome(staff.listKeys())).toBe('forbidden');
    expect(await outcome(owner.listHeldFobs())).toBe('forbidden');
  });
});
