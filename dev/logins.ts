export const TEST_PASSWORD = 'green-door-key';

export const TEST_LOGINS = {
  newOwner: 'owner@example.test',
  host: 'host@example.test',
  agency: 'agency@example.test',
  auroraStaff: 'aurora@example.test',
  norteStaff: 'norte@example.test',
};

export type TestLogin = keyof typeof TEST_LOGINS;
