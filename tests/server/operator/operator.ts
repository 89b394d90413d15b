import { runOperator } from '../support/processes';

export const PREMISES = [
  ...['--address', 'Rua das Flores 12'],
  ...['--lat', '38.7103', '--lng', '-9.1437'],
  ...['--time-zone', 'Europe/Lisbon', '--capacity', '30'],
];

export const FORM = {
  businessName: 'Café Aurora',
  city: 'Lisboa',
  contactEmail: 'aurora@example.test',
  contactPhone: '+351 21 000 0000',
  hours: 'Daily 07:30–23:00',
};

/** The built command, with the `databaseUrl` of `target` as its only setting. */
export function operatorOf(target) {
  const run = (args) =>
    runOperator({ DATABASE_URL: target.databaseUrl }, ...args);

  async function text(...args) {
    const { status, stdout, stderr } = await run(args);
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    return stdout;
  }

  return {
    text,
    json: async (...args) => JSON.parse(await text(...args, '--json')),
    /** Resolves to the one line with which the command must fail. */
    async mistake(...args) {
      const { status, stdout, stderr } = await run(args);
      expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
      expect(stderr).toMatch(/^error: .+\n$/);
      return stderr;
    },
  };
}
