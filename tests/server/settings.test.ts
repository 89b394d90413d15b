import { connect } from '../../server/src/db/connect';
import { readDatabaseUrl, readSettings } from '../../server/src/settings';
import { TEST_ENVIRONMENT } from './support/environment';

const settingsWith = ({ database = 'plain', mail = 'plain' }) =>
  readSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: `postgres://keygreet:${database}@127.0.0.1/keygreet`,
    SMTP_URL: `smtp://hello@keygreet.test:${mail}@127.0.0.1`,
  });

test.each([
  ['p@ss', 'p@ss'],
  ['pa\\ss', 'pa\\ss'],
  ['pä: $&+=', 'pä: $&+='],
  ['12%2F%3F%23%25', '12/?#%'],
])('the password %s reaches the driver as %s', (database, password) => {
  expect(connect(settingsWith({ database }).DATABASE_URL).config).toMatchObject(
    { host: '127.0.0.1', username: 'keygreet', password, database: 'keygreet' },
  );
});

test.each(['pa#ss', '12#ss', 'pa/ss', '/pass', 'pa?ss', '100%', 'a%ffb'])(
  'the password %s gets a line that says how to write it',
  (password) => {
    expect(() => settingsWith({ database: password })).toThrow(
      /^DATABASE_URL: .* as %2F/,
    );
    expect(() => settingsWith({ mail: password })).toThrow(
      /^SMTP_URL: .* as %2F/,
    );
  },
);

test('what psql reads after the "?" reaches the driver too', () => {
  const DATABASE_URL =
    'postgres://?host=/sockets&port=5433&user=shop&password=a%25b&dbname=keys';
  expect(connect(readDatabaseUrl({ DATABASE_URL })).config).toMatchObject({
    host: '/sockets',
    port: '5433',
    username: 'shop',
    password: 'a%b',
    database: 'keys',
  });
});
