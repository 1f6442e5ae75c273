// Runs the Expo CLI with no telemetry, and without its servers, which this app does not use.
require('./install');

process.env.EXPO_NO_TELEMETRY ??= '1';
process.env.EXPO_OFFLINE ??= '1';
require('expo/bin/cli');
