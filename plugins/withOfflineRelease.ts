import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Debug builds need these for Metro and the developer overlay. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function createReleaseManifest() {
  const emptyManifest = AndroidConfig.Manifest.ensureToolsAvailable({
    manifest: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' }, queries: [] },
  });
  return AndroidConfig.Permissions.addBlockedPermissions(emptyManifest, DEBUG_ONLY_PERMISSIONS);
}

/**
 * Removes DEBUG_ONLY_PERMISSIONS in the manifest of the release source set, which Gradle merges
 * with the highest priority. `android.blockedPermissions` would apply to debug builds too.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        `${modConfig.modRequest.platformProjectRoot}/app/src/release/AndroidManifest.xml`,
        createReleaseManifest(),
      );
      return modConfig;
    },
  ]);

export default withOfflineRelease;
