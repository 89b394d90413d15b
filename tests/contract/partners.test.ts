import {
  handOver,
  invalid,
  ok,
  onBothServers,
  refused,
  repeat,
} from './support';

const KM_PER_DEGREE = 111.195;

// The tests share their partners, so each searches a place of its own.
onBothServers((world) => {
  let owner;
  beforeAll(async () => {
    owner = await world.owner();
  });

  const search = async (query) =>
    (await ok(owner.searchPartners(query))).partners;
  const namesFor = async (query) =>
    (await search(query)).map(({ name }) => name);

  describe('near a point', () => {
    const here = { lat: 10, lng: 10 };
    const kmNorthOf = ({ lat, lng }, km, values?) =>
      world.partner({
        name: `${km} km`,
        lat: lat + km / KM_PER_DEGREE,
        lng,
        ...values,
      });

    beforeAll(async () => {
      for (const km of [4.9, 99, 0.5, 5.1, 101, 2]) await kmNorthOf(here, km);
      await kmNorthOf(here, 1, { active: false });
    });

    test('active partners within 5 km come nearest first, with their distance', async () => {
      expect(await search(here)).toMatchObject(
        [0.5, 2, 4.9].map((km) => ({
          name: `${km} km`,
          distanceKm: expect.closeTo(km),
        })),
      );
    });

    test('the radius can be up to 100 km', async () => {
      expect(await namesFor({ ...here, radius: 1.5 })).toEqual(['0.5 km']);
      expect((await namesFor({ ...here, radius: 100 })).slice(3)).toEqual([
        '5.1 km',
        '99 km',
      ]);
      expect(
        await refused(owner.searchPartners({ ...here, radius: 101 })),
      ).toEqual(invalid('radius', '100'));
    });

    test('the radius is a circle, not a box', async () => {
      const corner = 4 / KM_PER_DEGREE;
      await world.partner({ lat: corner, lng: corner });
      expect(await search({ lat: 0, lng: 0 })).toEqual([]);
      expect(await search({ lat: 0, lng: 0, radius: 6 })).toHaveLength(1);
    });

    test.each([
      [
        'the date line',
        { lat: -16.8, lng: 179.99 },
        { lat: -16.8, lng: -179.99 },
      ],
      ['the pole', { lat: 89.99, lng: 0 }, { lat: 89.99, lng: 180 }],
    ])('it reaches across %s', async (name, from, shop) => {
      await world.partner({ name, ...shop });
      expect(await namesFor(from)).toEqual([name]);
    });

    test('half a point is refused', async () => {
      expect(await refused(owner.searchPartners({ lat: 10 }))).toEqual(
        invalid('lng', 'or a city'),
      );
    });

    test('at most 100 are listed, as in a city', async () => {
      const centre = { lat: 30, lng: 30 };
      await repeat(101, (nth) =>
        kmNorthOf(centre, (101 - nth) / 100, { city: 'Metropolis' }),
      );

      const near = await namesFor(centre);
      expect(near).toHaveLength(100);
      expect(near).not.toContain('1.01 km');
      expect(await search({ city: 'Metropolis' })).toHaveLength(100);
    });
  });

  describe('in a city', () => {
    beforeAll(async () => {
      for (const city of [
        'Tromsø',
        'Montreal',
        'Łódź',
        'Wroclaw',
        'Aix-en-Provence',
        'Αθήνα',
      ]) {
        await world.partner({ city });
      }
    });

    test.each([
      ['tromso', 'Tromsø'],
      ['Montréal', 'Montreal'],
      ['LODZ', 'Łódź'],
      ['wrocław', 'Wroclaw'],
      [' mont ', 'Montreal'],
      ['aix en', 'Aix-en-Provence'],
      ['ΑΘΗΝΑ', 'Αθήνα'],
    ])('"%s" for %s: found', async (typed, city) => {
      expect(await search({ city: typed })).toMatchObject([{ city }]);
    });

    test.each(['real', 'Montreal West', '%', 'M_ntreal'])(
      '"%s" begins no city',
      async (city) => {
        expect(await search({ city })).toEqual([]);
      },
    );

    test('active partners come by name, whatever its case or accent', async () => {
      for (const name of ['Zinc Bar', 'Épicerie', 'bakery', 'Florist']) {
        await world.partner({ name, city: 'Porto' });
      }
      await world.partner({ name: 'Closed', city: 'Porto', active: false });
      expect(await namesFor({ city: 'Porto' })).toEqual([
        'bakery',
        'Épicerie',
        'Florist',
        'Zinc Bar',
      ]);
    });

    test('each has its address, hours, time zone and free slots', async () => {
      const shop = {
        name: 'Trafika',
        city: 'Praha',
        address: 'Dlouhá 1',
        lat: 50.09,
        lng: 14.42,
        hours: 'Mon–Fri 06:00–20:00',
        timeZone: 'Europe/Prague',
        capacity: 12,
      };
      const staff = await world.staff(shop);
      await handOver(
        owner,
        staff,
        await world.anotherKey(owner, staff),
        'deposit',
      );
      expect(await search({ city: 'Praha' })).toEqual([
        { ...shop, id: staff.partner.id, active: true, freeSlots: 11 },
      ]);
    });
  });

  describe('an application', () => {
    const apply = (values?) =>
      world.client().applyAsPartner({
        businessName: 'Corner Books',
        city: 'Braga',
        contactEmail: 'shop@example.test',
        contactPhone: '+351 (21) 000-0000',
        hours: 'Mon–Fri 9–18\nSat 9–13',
        ...values,
      });

    test('needs no account, and is pending: no partner yet', async () => {
      expect(await ok(apply())).toMatchObject({ status: 'pending' });
      expect(await search({ city: 'Braga' })).toEqual([]);
    });

    test('sent twice is one application', async () => {
      const first = await ok(apply());
      expect(await ok(apply())).toEqual(first);
      expect(await ok(apply({ city: 'Faro' }))).not.toEqual(first);
    });

    test.each([
      'businessName',
      'city',
      'contactEmail',
      'contactPhone',
      'hours',
    ])('needs its %s', async (field) => {
      expect(await refused(apply({ [field]: ' ' }))).toEqual(
        invalid(field, 'Enter'),
      );
    });
  });
});
