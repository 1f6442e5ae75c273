// From Android 12, `allowBackup="false"` stops cloud backup but not the copy to a new phone.
// Data extraction rules stop both.
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
// Excluding `root` does not exclude the others. The SQLite folder is in `file`.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const RULES = { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } };

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await XML.writeXMLAsync({ path: path.join(folder, `${RULES_NAME}.xml`), xml: RULES });
      return mod;
    },
  ]);

module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
