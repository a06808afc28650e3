import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

/** Expo's ManifestApplication type omits `provider`. */
type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

const FIREBASE_PROVIDER_REMOVAL = {
  $: {
    'android:name': 'com.google.firebase.provider.FirebaseInitProvider',
    'android:authorities': '${applicationId}.firebaseinitprovider',
    'tools:node': 'remove',
  },
};

/** expo-notifications links Firebase, whose content provider initializes it at process start. */
const withoutFirebaseInitialization: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherProviders = (application.provider ?? []).filter(
      (provider) => provider.$['android:name'] !== FIREBASE_PROVIDER_REMOVAL.$['android:name'],
    );
    application.provider = [...otherProviders, FIREBASE_PROVIDER_REMOVAL];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/**
 * Limits expo-notifications to local notifications. Mods run in reverse order of `plugins`, so
 * app.json must list this plugin before expo-notifications.
 */
const withoutRemotePush: ConfigPlugin = (config) =>
  withPlugins(config, [withoutFirebaseInitialization, withoutPushEntitlement]);

export default withoutRemotePush;
