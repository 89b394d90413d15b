import { randomUUID } from 'node:crypto';
import { createTestDatabase, dropDatabase } from '../support/database';
import { operatorOf } from './operator';

const withNoDatabase = operatorOf({});
const ID = randomUUID();

const COMMANDS = {
  fobs: ['mint', 'add', 'release'],
  partners: ['list', 'add', 'update'],
  applications: ['list', 'approve', 'reject'],
  staff: ['add', 'remove'],
  plans: ['set'],
  codes: ['revoke-all'],
};

const listedIn = (help) =>
  help.split('Commands:')[1].match(/(?<=^ {2})(?!help)[a-z-]+/gm);

test('help lists every subject', async () => {
  expect(listedIn(await withNoDatabase.text('--help'))).toEqual(
    Object.keys(COMMANDS),
  );
});

test.each(Object.entries(COMMANDS))(
  '%s and its commands have help',
  async (subject, commands) => {
    expect(listedIn(await withNoDatabase.text('help', subject))).toEqual(
      commands,
    );
    for (const command of commands) {
      const help = await withNoDatabase.text(subject, command, '--help');
      expect(help).toContain(`Usage: operator ${subject} ${command}`);
      expect(help).toContain('--json');
    }
  },
);

test.each([
  ['fob mint 1', /unknown command 'fob'.*Did you mean fobs/],
  ['fobs mint', /missing required argument 'count'/],
  ['fobs mint -5', /'count'.*from 1 to 100000/],
  ['fobs mint 1.5 --json', /whole number/],
  ['fobs mint 1 --shet a.pdf', /unknown option.*--sheet/],
  ['fobs add KG-7HQ2-M4RD KG-7HQ2-M4R0', /KG-7HQ2-M4R0.*never contain 0/],
  ['fobs release KG-7HQ2', /8 characters/],
  ['partners add --name Aurora', /--city/],
  ['partners update 12 --capacity 3', /not a valid id/],
  ['partners update ID', /Name something to change/],
  ['partners update ID --lat 91', /--lat.*from -90 to 90/],
  ['partners update ID --lng 9,14', /--lng.*point for decimals/],
  ['partners update ID --capacity -1', /--capacity.*from 0/],
  ['partners update ID --active maybe', /true or false/],
  ['partners update ID --time-zone Europe/Porto', /IANA name/],
  ['partners update ID --time-zone BST', /IANA name/],
  ['partners update ID --name a\n\u001b[2Jb', /'a \[2Jb'.*can’t be printed/],
  ['applications approve ID', /--address/],
  ['applications reject', /missing required argument 'id'/],
  ['staff add staff@example.test', /--partner/],
  ['staff remove staff@example', /lacks its ending/],
  ['plans set host@example.test gold', /free, flexible, host or pro/],
  [
    'plans set host@example.test pro --status late',
    /active, past_due or canceled/,
  ],
  ['codes revoke-all', /Add --yes/],
  ['partners list', /DATABASE_URL: This is required/],
])('%j gets one line', async (line, expected) => {
  const args = line.replace('ID', ID).split(' ');
  expect(await withNoDatabase.mistake(...args)).toMatch(expected);
});

test('an empty database will do, and --json may stand anywhere', async () => {
  const databaseUrl = await createTestDatabase();
  const operator = operatorOf({ databaseUrl });
  try {
    expect(await operator.text('partners', 'list')).toBe('No partners yet.\n');
    expect(await operator.text('applications', 'list')).toBe(
      'No applications yet.\n',
    );
    expect(await operator.text('--json', 'partners', 'list')).toBe('[]\n');
    expect(await operator.text('partners', '--json', 'list')).toBe('[]\n');
  } finally {
    await dropDatabase(databaseUrl);
  }
  expect(await operator.mistake('partners', 'list')).toMatch(
    /DATABASE_URL: Can.t connect/,
  );
});
