const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the id by which Sentry finds a bundle's source map, and less Sentry's parts for browsers.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false });
