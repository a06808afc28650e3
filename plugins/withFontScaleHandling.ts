import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Android recreates the activity when the font size changes, which would discard an unsaved form.
 * React Native lays out again by itself, so the activity declares that it handles the change.
 */
const withFontScaleHandling: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('fontScale');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

export default withFontScaleHandling;
