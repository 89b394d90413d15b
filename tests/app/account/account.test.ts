import { createWorld, openApp, openTab, press, screen } from '../support';

test('an owner sees their address and plan', async () => {
  const world = createWorld({ plan: 'host' });
  await openApp(world, { as: world.owner });
  await openTab('Account');

  expect(screen.getByText('host@example.test')).toBeVisible();
  expect(screen.getByText('E-mail confirmed')).toBeVisible();
  expect(screen.getByRole('button', { name: /Plans/ })).toHaveTextContent(
    /Host/,
  );
});

test('staff see their shop, and none of an owner’s settings', async () => {
  const world = createWorld();
  world.server.updatePartner(world.shop.id, { active: false });
  await openApp(world, { as: world.staff });
  await openTab('Account');

  expect(screen.getByText('Café Aurora')).toBeVisible();
  expect(screen.getByText('Rua das Flores 12, Lisboa')).toBeVisible();
  expect(screen.getByText('Room for 30 keys')).toBeVisible();
  expect(screen.getByText(/isn’t taking keys/)).toBeVisible();
  expect(screen.queryByText(/Plans|Notifications|Become a partner/)).toBeNull();
});

test('Sign out ends the session on the server too', async () => {
  const world = createWorld();
  await openApp(world, { as: world.owner });
  await openTab('Account');
  await press('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(world.call(world.owner, 'getAccount')).rejects.toThrow(
    'unauthenticated',
  );
});
