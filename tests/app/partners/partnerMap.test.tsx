import { fireEvent, within } from '@testing-library/react-native';
import {
  comeToFront,
  createWorld,
  fill,
  happen,
  openApp,
  pass,
  press,
  screen,
} from '../support';

const HERE = { lat: 38.7063, lng: -9.1437 };
const kmNorth = (km) => ({ ...HERE, lat: HERE.lat + km / 111.195 });

/** Café Aurora, the key's home, is 440 m from the phone. */
async function openMap({ before = undefined, shops = [] } = {}) {
  const world = createWorld();
  [
    { name: 'Quiosque do Rio', ...kmNorth(-2.1), capacity: 0 },
    {
      name: 'Lavandaria Norte',
      ...kmNorth(1.4),
      capacity: 4,
      address: 'Rua dos Anjos 58',
      hours: 'Mon–Sat 09:00–20:00',
    },
    { name: 'Papelaria Longe', ...kmNorth(8) },
    { name: 'Kiosk Nordlys', city: 'Tromsø', lat: 69.65, lng: 18.96 },
    ...shops,
  ].forEach((shop) => world.server.addPartner(shop));
  const key = await world.addKey();
  const phone = await openApp(world, {
    as: world.owner,
    before(starting) {
      starting.location.position.set(HERE);
      before?.(starting);
    },
  });
  await press(/Beach flat/);
  await press('Choose partner');
  const home = async () =>
    (await world.call(world.owner, 'getKey', { id: key.id })).homePartner?.name;
  return { world, phone, home };
}

const rows = () =>
  within(screen.getByLabelText('Partners')).getAllByRole('radio');
const radio = (name) => screen.getByRole('radio', { name });

/** Jest lays nothing out, so the plot is told its size. */
const measurePlot = () =>
  happen(() =>
    fireEvent(screen.getByLabelText('Map of partners'), 'layout', {
      nativeEvent: { layout: { width: 358, height: 240 } },
    }),
  );

describe('near the phone', () => {
  test('partners within 5 km are listed nearest first, with all that a host needs', async () => {
    await openMap();

    expect(radio('5 km')).toBeChecked();
    expect(rows()).toHaveLength(3);
    const [aurora, norte, rio] = rows();
    expect(aurora).toHaveTextContent(/Café Aurora.*440 m.*Home partner/);
    expect(norte).toHaveTextContent(
      /Lavandaria Norte.*4 free.*Rua dos Anjos 58, Lisboa.*1\.4 km · Mon–Sat 09:00–20:00$/,
    );
    expect(rio).toHaveTextContent(/Quiosque do Rio.*Full/);

    await press('10 km', 'radio');
    expect(screen.getByText('4 partners within 10 km')).toBeVisible();
  });

  test('pin and row select each other, and Use sets the home partner', async () => {
    const { home } = await openMap();
    await measurePlot();

    await press('Pin of Quiosque do Rio, Full', 'radio');
    expect(radio(/^Quiosque do Rio/)).toBeChecked();
    expect(screen.getByText(/This shop is full/)).toBeVisible();

    await press(/^Lavandaria Norte/, 'radio');
    expect(radio('Pin of Lavandaria Norte, 4 free')).toBeChecked();
    expect(screen.queryByText(/This shop is full/)).toBeNull();

    await press('Use Lavandaria Norte');
    expect(await home()).toBe('Lavandaria Norte');
    expect(screen.getByText(/Drop it off at Lavandaria Norte/)).toBeVisible();
  });

  test('a pin that partners share moves on with each press', async () => {
    const shops = [...'ABCDEFGHIJKLM'].map((letter) => ({
      name: `Stall ${letter}`,
      city: 'Porto',
      lat: 41.15,
      lng: -8.61,
    }));
    await openMap({ shops });
    await press('Search by city');
    await fill('City', 'Porto');
    await measurePlot();

    await press('Pin of Stall A, 30 free, and 12 more close by', 'radio');
    expect(radio(/^Stall B/)).toBeChecked();
  });

  test('a choice that fails to save says so and stays selected', async () => {
    const { phone, home } = await openMap();
    await press(/^Lavandaria Norte/, 'radio');
    phone.line.answerWith('updateKey', 502, 'Bad gateway');
    await press('Use Lavandaria Norte');

    expect(screen.getByText(/Can’t reach Keygreet/)).toBeOnTheScreen();
    expect(radio(/^Lavandaria Norte/)).toBeChecked();
    expect(await home()).toBe('Café Aurora');
  });

  test('no result offers a wider radius, up to the widest', async () => {
    await openMap({
      before: (phone) => phone.location.position.set(kmNorth(60)),
    });

    expect(screen.getByText('No partners within 5 km')).toBeVisible();
    for (const km of [10, 25, 100]) await press(`Search within ${km} km`);
    expect(radio('100 km')).toBeChecked();
    expect(rows()[0]).toHaveTextContent(/Papelaria Longe.*52 km/);
  });

  test('a search that fails can be tried again', async () => {
    await openMap({
      before: (phone) => phone.line.loseReply('searchPartners'),
    });
    expect(screen.getByText('No connection')).toBeVisible();

    await press('Try again');
    expect(rows()).toHaveLength(3);
  });

  test('a street map that is handed in takes the plot’s place', async () => {
    const StreetMap = jest.fn(() => null);
    await openMap({
      before: (phone) => (phone.services.StreetMap = StreetMap),
    });
    const [props] = StreetMap.mock.lastCall;

    expect(screen.queryByLabelText('Map of partners')).toBeNull();
    expect(props).toMatchObject({
      centre: HERE,
      centredOnUser: true,
      radiusKm: 5,
    });
    await happen(() => props.onSelect(props.partners[1].id));
    expect(radio(/^Lavandaria Norte/)).toBeChecked();
  });
});

describe('by city', () => {
  test.each([
    [
      'denied',
      (phone) => phone.location.permission.set('blocked'),
      /isn’t allowed to use your location/,
    ],
    [
      'unavailable',
      (phone) => phone.location.position.set(null),
      /location isn’t available/,
    ],
  ])('it takes over with location %s', async (_, before, explanation) => {
    await openMap({ before });
    expect(screen.getByText(explanation)).toBeVisible();

    await fill('City', '  tromso ');
    expect(screen.getByText('1 partner in Tromsø')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Use Kiosk Nordlys' }),
    ).toBeVisible();
  });

  test('it needn’t wait for a slow fix, which doesn’t interrupt it later', async () => {
    let found;
    const fix = new Promise((resolve) => (found = resolve));
    await openMap({
      before: (phone) => (phone.services.location = { locate: () => fix }),
    });

    await press('Type a city instead');
    await fill('City', 'Trom');
    await happen(() => found({ outcome: 'found', point: HERE }));
    expect(screen.getByText('1 partner in Tromsø')).toBeVisible();
  });

  test('results for earlier letters are never on show', async () => {
    const { phone } = await openMap();
    await press('Search by city');
    await press('Lisboa');
    expect(rows()).toHaveLength(4);

    const release = phone.line.holdReply('searchPartners');
    fireEvent.changeText(screen.getByLabelText('City'), 'L');
    expect(screen.queryByLabelText('Partners')).toBeNull();
    await happen();
    await fill('City', 'Trom');
    await happen(release);
    expect(screen.getByText('1 partner in Tromsø')).toBeVisible();
  });

  test('quick typing makes one search, and too long a name makes none', async () => {
    const { phone } = await openMap({
      before: ({ location }) => location.position.set(null),
    });
    await fill('City', 'x'.repeat(81));
    expect(screen.getByText('Use at most 80 characters')).toBeVisible();

    for (const typed of ['B', 'Be', 'Ber', 'Bern']) {
      fireEvent.changeText(screen.getByLabelText('City'), typed);
      await pass(100);
    }
    await happen();
    expect(screen.getByText('No partners in “Bern”')).toBeVisible();
    expect(phone.line.callsTo('searchPartners')).toHaveLength(1);
  });

  test('only a return from the phone’s settings asks for the location again', async () => {
    const { phone } = await openMap({
      before: ({ location }) => location.permission.set('blocked'),
    });
    phone.location.permission.set('granted');
    await comeToFront();
    expect(screen.getByLabelText('City')).toBeVisible();

    await press('Allow location in Settings');
    await comeToFront();
    expect(screen.getByText('3 partners within 5 km')).toBeVisible();
  });
});

test('a choice that is saved after the map was left closes no other screen', async () => {
  const { phone } = await openMap();
  await press(/^Lavandaria Norte/, 'radio');
  const release = phone.line.holdReply('updateKey');
  await press('Use Lavandaria Norte');
  await press('Back');
  await press('Deposit code');

  await happen(release);
  expect(
    screen.getByRole('heading', { name: 'New access code' }),
  ).toBeOnTheScreen();
});
