import { fireEvent } from '@testing-library/react-native';
import {
  createWorld,
  fill,
  happen,
  openApp,
  PASSWORD,
  press,
  screen,
} from '../support';

async function start() {
  const world = createWorld();
  return { world, phone: await openApp(world) };
}

async function submit(button, email, password) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press(button);
}

const errors = () =>
  screen.getAllByRole('alert').map(({ props }) => props.children);

describe('Sign in', () => {
  test('takes an address in any case, and leads staff to the counter', async () => {
    await start();
    await submit('Sign in', ' Staff@Example.test ', PASSWORD);
    expect(screen.getByText('Scan the fob')).toBeVisible();
  });

  test('names what is missing, and sends nothing', async () => {
    const { phone } = await start();
    await submit('Sign in', 'host@example', '');
    expect(errors()).toEqual([
      'The e-mail address lacks its ending, such as .com',
      'Enter your password',
    ]);
    expect(phone.line.callsTo('signIn')).toEqual([]);
  });

  test('shows the server’s refusal, and can reveal what was typed', async () => {
    await start();
    await submit('Sign in', 'host@example.test', 'not the password');
    expect(errors()).toEqual(['Wrong e-mail or password']);

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
    await press('Show password');
    expect(screen.getByDisplayValue('not the password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  test('offline, says so and keeps the form for another try', async () => {
    const { phone } = await start();
    phone.offline.set(true);
    await submit('Sign in', 'host@example.test', PASSWORD);
    expect(screen.getByText(/Can’t reach Keygreet/)).toBeOnTheScreen();

    phone.offline.set(false);
    await press('Sign in');
    expect(screen.getByText('No keys yet')).toBeVisible();
  });
});

describe('Sign up', () => {
  test('starts with the address that was typed on Sign in', async () => {
    await start();
    await fill('E-mail', 'ana@example.test');
    await press('Create an account');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'ana@example.test',
    );
  });

  test('leads a new owner to their keys', async () => {
    await start();
    await press('Create an account');
    await submit('Create account', 'new@example.test', PASSWORD);
    expect(screen.getByText('No keys yet')).toBeVisible();
  });

  test('puts a short password and a taken address beside their fields', async () => {
    await start();
    await press('Create an account');
    await submit('Create account', 'Host@Example.test', 'short');
    expect(errors()).toEqual(['Use at least 12 characters']);
    await submit('Create account', 'Host@Example.test', PASSWORD);
    expect(errors()).toEqual(['An account with this e-mail already exists']);
  });
});

describe('Sign-in by link', () => {
  const mailedTo = ({ server }) => server.links.map(({ email }) => email);

  test('goes at once to an address that is already typed, and can go again', async () => {
    const { world } = await start();
    await fill('E-mail', 'Host@example.test');
    await press('E-mail me a sign-in link');
    expect(
      screen.getByText(/We sent a link to host@example.test/),
    ).toBeOnTheScreen();

    await press('Send again');
    expect(mailedTo(world)).toEqual(['host@example.test', 'host@example.test']);
  });

  test('sends one link, however often the return key is pressed', async () => {
    const { phone } = await start();
    await press('E-mail me a sign-in link');
    await fill('E-mail', 'host@example.test');
    phone.line.holdReply('requestLink');
    const field = screen.getByLabelText('E-mail');
    await happen(() => fireEvent(field, 'submitEditing'));
    await happen(() => fireEvent(field, 'submitEditing'));
    expect(phone.line.callsTo('requestLink')).toHaveLength(1);
  });

  test('asks for a missing address, and claims no mail that wasn’t sent', async () => {
    const { world, phone } = await start();
    await press('E-mail me a sign-in link');
    await fill('E-mail', 'new@example.test');
    phone.offline.set(true);
    await press('Send link');
    expect(screen.queryByText('Check your mail')).toBeNull();

    phone.offline.set(false);
    await press('Send link');
    expect(screen.getByText('Check your mail')).toBeOnTheScreen();
    expect(mailedTo(world)).toEqual(['new@example.test']);
  });
});

describe('Become a partner', () => {
  test('sends the five fields as people write them, and confirms', async () => {
    const { world } = await start();
    await press('Become a partner');
    await fill('Business name', ' Pão & <Café> ');
    await fill('City', 'Porto');
    await fill('Contact e-mail', 'Shop@Example.test');
    await fill('Contact phone', '+351 (22) 555-0100');
    await fill('Opening hours', 'Mon–Fri 8–20\nSat 9–13');
    await press('Send application');

    expect(
      screen.getByText(
        /review Pão & <Café> and get in touch at shop@example.test/,
      ),
    ).toBeOnTheScreen();
    expect(world.server.applications.map(({ form }) => form)).toEqual([
      {
        businessName: 'Pão & <Café>',
        city: 'Porto',
        contactEmail: 'shop@example.test',
        contactPhone: '+351 (22) 555-0100',
        hours: 'Mon–Fri 8–20; Sat 9–13',
      },
    ]);
    await press('Done');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('names each field’s fault, and asks before typed text is lost', async () => {
    await start();
    await press('Become a partner');
    await fill('Contact phone', '12');
    await press('Send application');
    expect(errors()).toEqual([
      'Enter the business’s name',
      'Enter a city',
      'Enter an e-mail address',
      'A phone number has 6 to 17 digits',
      'Enter the opening hours',
    ]);

    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue('12');
  });
});
