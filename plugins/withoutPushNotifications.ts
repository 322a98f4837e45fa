import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

/** What expo-notifications and firebase-messaging declare for push, by manifest element. */
const PUSH_COMPONENTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
  ],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
};

type ComponentLists = Partial<Record<string, { $: { 'android:name': string } }[]>>;

const withoutPushComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    // Expo's type of <application> has no providers.
    const application: object = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const components = application as ComponentLists;
    for (const [element, names] of Object.entries(PUSH_COMPONENTS)) {
      const others = components[element]?.filter(({ $ }) => !names.includes($['android:name']));
      const removals = names.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      }));
      components[element] = [...(others ?? []), ...removals];
    }
    return modConfig;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/**
 * Leaves expo-notifications with local notifications only. List it before that library's plugin:
 * mods run in reverse order, and that one adds the entitlement.
 */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withoutPushEntitlement(withoutPushComponents(config));

export default withoutPushNotifications;
