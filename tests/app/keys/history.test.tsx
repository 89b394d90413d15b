import { fireEvent } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Settings } from 'luxon';
import { SectionList } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { boundsOf } from '../../../src/lib/period';
import {
  createWorld,
  happen,
  openApp,
  openTab,
  press,
  restartApp,
  screen,
} from '../support';

/** Sets the phone's own clock, in whatever zone the tests run. */
const setClock = (time) => jest.setSystemTime(new Date(time));

/** On Thursday 7 January 2027, two keys have four hand-overs between them. */
async function createHistory() {
  setClock('2026-12-20T09:00');
  const world = createWorld({ plan: 'pro' });
  const flat = await world.addKey('Beach flat');
  const studio = await world.addKey('Studio 3B');
  await world.handOver(studio, 'deposit');
  setClock('2027-01-05T23:59');
  await world.handOver(studio, 'pickup', { recipientNickname: 'Plumber' });
  setClock('2027-01-06T00:00');
  await world.handOver(flat, 'deposit');
  setClock('2027-01-07T09:42');
  await world.handOver(flat, 'pickup');
  setClock('2027-01-07T14:12');
  return { world, flat, studio };
}

async function goInAndOut(world, key, times) {
  for (let turn = 0; turn < times * 2; turn++) {
    setClock(Date.now() + 60_000);
    await world.handOver(key, turn % 2 ? 'pickup' : 'deposit');
  }
}

async function openHistory(world, before?) {
  const phone = await openApp(world, { as: world.owner, before });
  await openTab('History');
  return phone;
}

async function filterBy(what, choice) {
  await press(new RegExp(`^Filter by ${what}`));
  await press(choice, 'radio');
}

const textsOf = (pattern) =>
  screen.queryAllByText(pattern).map(({ props }) => props.children);
const rows = () => textsOf(/ (deposited|picked up|returned)$/);

describe('History', () => {
  test('groups movements by the phone’s days, newest first', async () => {
    await openHistory((await createHistory()).world);

    expect(textsOf(/day|deposited|picked up|^\d\d:\d\d$/)).toEqual([
      ...['Today', 'Beach flat picked up', '09:42'],
      ...['Yesterday', 'Beach flat deposited', '00:00'],
      ...['Tuesday 5 January', 'Studio 3B picked up', '23:59'],
      ...['Sunday 20 December 2026', 'Studio 3B deposited', '09:00'],
    ]);
    expect(screen.getByText('Café Aurora · Plumber')).toBeVisible();
  });

  test('starts empty, shows a hand-over as it happens, and opens its key', async () => {
    const world = createWorld();
    const key = await world.addKey();
    await openHistory(world);
    expect(screen.getByText('No hand-overs yet')).toBeVisible();

    await world.handOver(key, 'deposit');
    await happen();
    await press(/Beach flat deposited/);
    expect(screen.getByText('At Café Aurora')).toBeVisible();
  });

  test('filters by key, archived ones too', async () => {
    const { world, studio } = await createHistory();
    await world.call(world.owner, 'reclaimKey', { id: studio.id });
    await world.call(world.owner, 'archiveKey', { id: studio.id });
    await openHistory(world);

    await filterBy('key', /Archived/);
    expect(rows()).toEqual(['Studio 3B picked up', 'Studio 3B deposited']);
  });

  test('filters by quick ranges, and offers a way out of an empty result', async () => {
    await openHistory((await createHistory()).world);

    await filterBy('date', 'Last 7 days');
    expect(rows()).toHaveLength(3);
    await filterBy('date', 'Today');
    expect(rows()).toEqual(['Beach flat picked up']);

    await filterBy('key', /Studio 3B/);
    expect(screen.getByText('No hand-overs match')).toBeVisible();
    await press('Clear filters');
    expect(rows()).toHaveLength(4);
  });

  test('a chosen range holds its first and last day whole', async () => {
    await openHistory((await createHistory()).world);
    await filterBy('date', 'Choose days…');
    await happen(() =>
      fireEvent(screen.UNSAFE_getByType(Calendar.type), 'change', {
        startDate: new Date(2026, 11, 20),
        endDate: new Date(2027, 0, 5),
      }),
    );
    await press('Done');

    expect(screen.getByText('20 Dec 2026 – 5 Jan')).toBeVisible();
    expect(rows()).toEqual(['Studio 3B picked up', 'Studio 3B deposited']);
  });

  test('a day on which the clocks change is still one whole day', () => {
    const day = { year: 2027, month: 3, day: 28 };
    Settings.defaultZone = 'Europe/Prague';
    const bounds = boundsOf({ first: day, last: day });
    Settings.defaultZone = 'system';

    expect(bounds).toEqual({
      from: '2027-03-27T23:00:00.000Z',
      to: '2027-03-28T22:00:00.000Z',
    });
  });

  test('draws only the first rows, and fetches older ones at the list’s end', async () => {
    const { world, flat } = await createHistory();
    await goInAndOut(world, flat, 28);
    await openHistory(world);
    const list = () => screen.UNSAFE_getByType(SectionList);
    const loaded = () => list().props.sections.flatMap(({ data }) => data);

    expect(loaded()).toHaveLength(50);
    expect(rows().length).toBeLessThan(50);
    await happen(() => fireEvent(list(), 'endReached'));
    expect(loaded()).toHaveLength(60);
    expect(screen.queryByText('Show older')).toBeNull();
  });

  test('opens and filters from the cache after a cold start offline', async () => {
    const { world } = await createHistory();
    const phone = await openHistory(world);
    await restartApp(world, phone, ({ offline }) => offline.set(true));
    await openTab('History');

    expect(screen.getByText('Offline – last updated 14:12')).toBeVisible();
    expect(rows()).toHaveLength(4);
    await filterBy('key', /Beach flat/);
    expect(rows()).toEqual(['Beach flat picked up', 'Beach flat deposited']);
  });

  test('offers a retry when it is offline with nothing saved', async () => {
    const { world } = await createHistory();
    await openHistory(world, ({ offline }) => offline.set(true));

    expect(screen.getByText('No connection')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('a key’s timeline', () => {
  test('shows the latest five, and leads to all of that key’s, whatever History showed', async () => {
    const { world, studio } = await createHistory();
    await goInAndOut(world, studio, 2);
    await openHistory(world);
    await filterBy('date', 'Today');
    await openTab('Keys');
    await press(/Studio 3B/);

    expect(textsOf(/^(Deposited|Picked up)$/)).toHaveLength(5);
    expect(screen.getByText('5 Jan, 23:59')).toBeVisible();
    await press('See all in History');
    expect(
      screen.getByRole('button', { name: 'Filter by key: Studio 3B' }),
    ).toBeVisible();
    expect(rows()).toHaveLength(6);
  });

  test('offers a retry where it didn’t load, and then says that it is empty', async () => {
    const world = createWorld();
    await world.addKey();
    let reachable = false;
    await openApp(world, {
      as: world.owner,
      before({ services, line }) {
        services.server.adapter = (request) =>
          reachable || request.url !== '/movements'
            ? line.connection.adapter(request)
            : Promise.reject(new AxiosError('Network Error'));
      },
    });
    await press(/Beach flat/);
    expect(screen.getByText(/Can’t reach Keygreet/)).toBeVisible();

    reachable = true;
    await press('Try again');
    expect(screen.getByText('No hand-overs yet')).toBeVisible();
  });

  test('names its clock where the shop has another', async () => {
    const { world } = await createHistory();
    const timeZone =
      new Date().getTimezoneOffset() < 0 ? 'America/Lima' : 'Asia/Tokyo';
    world.server.updatePartner(world.shop.id, { timeZone });
    await openApp(world, { as: world.owner });
    await press(/Beach flat/);

    expect(screen.getByText('Today, 09:42')).toBeVisible();
    expect(screen.getByText(/Shown in your phone’s time/)).toBeVisible();
  });
});
