const { DEFAULT_LANGUAGE, LANGUAGE, LANGUAGES } = require('./core/languages.js');
const { version } = require('./package.json');

const APP_ID = 'app.billforecaster';
const GREEN = '#27592D';
const NIGHT = '#121518';

// All that the native template and the installed libraries would ask for.
const UNNEEDED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const locales = Object.fromEntries(
  Object.entries(LANGUAGE).map(([language, { appName }]) => [
    language,
    { ios: { CFBundleDisplayName: appName }, android: { app_name: appName } },
  ]),
);

module.exports = {
  name: LANGUAGE[DEFAULT_LANGUAGE].appName,
  slug: 'bill-forecaster',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNNEEDED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: GREEN,
        dark: { backgroundColor: NIGHT },
      },
    ],
    './plugins/withMetroInDebugBuilds',
    './plugins/withNoAndroidTransfer',
    './plugins/withNoICloudBackup',
  ],
};
