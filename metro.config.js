const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, and Metro's cache can't see that by itself.
  cacheVersion: `server:${process.env.KEYGREET_SERVER_URL}`,
});
