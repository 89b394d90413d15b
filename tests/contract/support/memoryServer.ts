import { createMemoryServer } from '../../../dev/memoryServer';

/** Here time passes by moving `Date.now`, which the server and the tests both read. */
export function useMemoryServer() {
  const server = createMemoryServer();
  const realNow = Date.now;
  let passedMs = 0;

  beforeAll(() => {
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + passedMs);
  });
  afterAll(() => {
    jest.restoreAllMocks();
  });

  return {
    ...server,
    connection: () => server.connection,
    addOwner: () => server.addOwner().token,
    addStaff: (partner) => server.addStaff(partner.id).token,
    linksMailedTo: (address) =>
      server.links
        .filter(({ email }) => email === address)
        .map(({ token }) => token),
    pass: (ms) => (passedMs += ms),
  };
}
