const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { getTransformOptions } = require('./metro.transform');

const publicVariables = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();

// Gives each bundle the id by which Sentry finds its source map.
const config = getSentryExpoConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;
// Metro caches inlined variables, and would otherwise bundle an earlier build's DSN and API URL.
config.cacheVersion = JSON.stringify(publicVariables);

module.exports = config;
