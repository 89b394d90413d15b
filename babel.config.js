/** No path, since the push socket would take one for a socket.io namespace. */
const HTTPS_ORIGIN = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)*(:\d{1,5})?\/?$/i;

function checkReleaseAddress(address) {
  if (HTTPS_ORIGIN.test(address)) return;
  throw new Error(
    'A release build needs KEYGREET_SERVER_URL: an https address with no path, ' +
      `such as https://keys.example.com. It is ${address ? `"${address}"` : 'not set'}.`,
  );
}

module.exports = (api) => {
  if (api.env('production')) {
    checkReleaseAddress(process.env.KEYGREET_SERVER_URL ?? '');
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      [
        'transform-inline-environment-variables',
        { include: ['KEYGREET_SERVER_URL'] },
      ],
    ],
    // Leaves out the parts of Paper that the app doesn't use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
