// Reminders are local, but expo-notifications also brings Firebase Cloud Messaging to Android and
// a push entitlement to iOS. This takes out every way for either to start. List it before
// expo-notifications: the plugin listed first has the last word.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const PUSH_COMPONENTS = {
  // The only thing that starts Firebase at launch.
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.components.ComponentDiscoveryService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

const withNoFirebase = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [kind, names] of Object.entries(PUSH_COMPONENTS)) {
      application[kind] = [
        ...(application[kind] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

module.exports = (config) =>
  withEntitlementsPlist(withNoFirebase(config), (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
