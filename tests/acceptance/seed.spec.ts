import { seed } from '../../dev/seed';
import { Fob, Key, Movement, Partner, User } from '../../server/src/db/models';
import { homedKey } from '../server/support/steps';
import { expect, test } from './support/fixtures';
import { keyAtPartner, sampleFob } from './support/given';

const allRows = () =>
  Promise.all(
    [Fob, Key, Movement, Partner, User].map((model) =>
      model.findAll({ raw: true, order: [model.primaryKeyAttribute] }),
    ),
  );

test('seeding again loses, changes and adds nothing', async ({ server }) => {
  await seed(server);
  const { owner, staff } = await keyAtPartner(server);
  await homedKey(owner, staff, await sampleFob(), 'Garage');
  const before = await allRows();
  await seed(server);
  expect(await allRows()).toEqual(before);
});
