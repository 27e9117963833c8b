const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Gives each bundle the id by which Sentry finds its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
