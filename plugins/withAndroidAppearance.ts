import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

interface AccentColors {
  light: string;
  dark: string;
}

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  };
}

/**
 * Sets the accent of the DayNight app theme, which the date and time dialogs and the text cursor
 * inherit. The datetimepicker plugin derives its styles from a Light theme, also in dark mode.
 */
const withAccentColor: ConfigPlugin<AccentColors> = (config, { light, dark }) => {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (modConfig) => {
    AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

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

const withAndroidAppearance: ConfigPlugin<{ accentColors: AccentColors }> = (
  config,
  { accentColors },
) => withFontScaleHandling(withAccentColor(config, accentColors));

export default withAndroidAppearance;
