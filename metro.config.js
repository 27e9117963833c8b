const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const publicVariables = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();

module.exports = {
  // Gives each bundle the id by which Sentry finds its source map.
  ...getSentryExpoConfig(__dirname),
  // Metro caches inlined variables, and would otherwise bundle an earlier build's DSN and API URL.
  cacheVersion: JSON.stringify(publicVariables),
};
