/** Settings for a server under test, but for DATABASE_URL and SMTP_URL. */
export const TEST_ENVIRONMENT = {
  CODE_SECRET: 'a-secret-for-tests-only-0123456789abcdef',
  MAIL_FROM: 'Keygreet <hello@keygreet.test>',
  PUBLIC_URL: 'https://keygreet.test',
  PORT: '0',
  PUBLIC_RATE_LIMIT: '1000000',
};
