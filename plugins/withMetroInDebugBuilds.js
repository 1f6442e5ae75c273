// The main Android manifest removes INTERNET. This gives it back to the debug build types alone,
// whose own manifests outrank the main one, so no setting can leak it into a release.
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

async function allowInternet(file) {
  const document = await readAndroidManifestAsync(file);
  const permissions = document.manifest['uses-permission'] ?? [];
  document.manifest['uses-permission'] = [
    ...permissions.filter(({ $ }) => $['android:name'] !== INTERNET),
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await writeAndroidManifestAsync(file, document);
}

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await allowInternet(path.join(sources, buildType, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);
