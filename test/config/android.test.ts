import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createPalette } from '@/constants/colors';

import { RELEASE_PERMISSIONS, UNUSED_PERMISSIONS_BY_MAVEN_ARTIFACT } from './androidPermissions';
import { setUpNativeProject } from './nativeProject';

const MAIN_MANIFEST = 'app/src/main/AndroidManifest.xml';
const DEBUG_MANIFEST = 'app/src/debug/AndroidManifest.xml';
const RELEASE_MANIFEST = 'app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'app/src/main/res';

const project = setUpNativeProject('android');
let libraryDirectories;

beforeAll(() => {
  const { modules } = project.runAutolinking('resolve', '--platform', 'android');
  const { dependencies } = project.runAutolinking('react-native-config', '--platform', 'android');
  libraryDirectories = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ].map((library) => library.sourceDir);
});

function findLibraryFiles(relativePath) {
  return libraryDirectories
    .map((directory) => path.join(directory, relativePath))
    .filter((filePath) => existsSync(filePath));
}

function getAttributes(elements = []) {
  return elements.map((element) => element.$);
}

async function readApplication() {
  const { manifest } = await project.readXml(MAIN_MANIFEST);
  return manifest.application[0];
}

/** Applies the manifest merger's rule for permissions: the union, less `tools:node="remove"`. */
async function mergePermissions(...manifestPaths) {
  const documents = await Promise.all(manifestPaths.map(project.readXml));
  const declarations = documents.flatMap(({ manifest }) => [
    ...getAttributes(manifest['uses-permission']),
    ...getAttributes(manifest['uses-permission-sdk-23']),
  ]);
  const names = new Set(declarations.map((declaration) => declaration['android:name']));
  const removed = declarations
    .filter((declaration) => declaration['tools:node'] === 'remove')
    .map((declaration) => declaration['android:name']);
  return { removed, requested: [...names].filter((name) => !removed.includes(name)).sort() };
}

describe('permissions', () => {
  test('allows or blocks every permission of the app and its native packages', async () => {
    const libraryManifests = findLibraryFiles('src/main/AndroidManifest.xml');

    const { requested } = await mergePermissions(
      RELEASE_MANIFEST,
      MAIN_MANIFEST,
      ...libraryManifests,
    );

    expect(requested).toEqual(RELEASE_PERMISSIONS);
  });

  test('removes network and overlay access from release builds', async () => {
    const { removed } = await mergePermissions(RELEASE_MANIFEST);

    expect(removed).toEqual([
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('keeps network and overlay access in debug builds', async () => {
    const { requested } = await mergePermissions(DEBUG_MANIFEST, MAIN_MANIFEST);

    expect(requested).toContain('android.permission.INTERNET');
    expect(requested).toContain('android.permission.SYSTEM_ALERT_WINDOW');
  });

  describe.each(Object.entries(UNUSED_PERMISSIONS_BY_MAVEN_ARTIFACT))(
    '%s',
    (artifact, unusedPermissions) => {
      test('is the version that a native package depends on', () => {
        const dependentBuildFiles = findLibraryFiles('build.gradle').filter((filePath) =>
          project.readText(filePath).includes(artifact),
        );

        expect(dependentBuildFiles).not.toEqual([]);
      });

      test('has its unused permissions blocked', async () => {
        const { removed } = await mergePermissions(RELEASE_MANIFEST, MAIN_MANIFEST);

        expect(removed).toEqual(expect.arrayContaining(unusedPermissions));
      });
    },
  );
});

describe('backup', () => {
  async function readBackupRules(attributeName) {
    const application = await readApplication();
    const resourcePath = application.$[attributeName].replace('@', 'src/main/res/');
    const [rulesPath] = findLibraryFiles(`${resourcePath}.xml`);
    return project.readXml(rulesPath);
  }

  // An <include> excludes every other domain. The database is in the `file` domain.
  const PREFERENCES_ONLY = [{ domain: 'sharedpref', path: '.' }];

  test('turns cloud backup off', async () => {
    const application = await readApplication();

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'leaves the database out of %s on Android 12 and later',
    async (sectionName) => {
      const rules = await readBackupRules('android:dataExtractionRules');

      const [section] = rules['data-extraction-rules'][sectionName];
      expect(getAttributes(section.include)).toEqual(PREFERENCES_ONLY);
    },
  );

  test('leaves the database out of backups on Android 11 and earlier', async () => {
    const rules = await readBackupRules('android:fullBackupContent');

    expect(getAttributes(rules['full-backup-content'].include)).toEqual(PREFERENCES_ONLY);
  });
});

describe('notifications', () => {
  test('removes the provider that initializes Firebase', async () => {
    const application = await readApplication();

    expect(getAttributes(application.provider)).toMatchObject([
      {
        'android:name': 'com.google.firebase.provider.FirebaseInitProvider',
        'tools:node': 'remove',
      },
    ]);
  });

  test('turns off automatic push registration', async () => {
    const application = await readApplication();

    expect(getAttributes(application['meta-data'])).toContainEqual({
      'android:name': 'firebase_messaging_auto_init_enabled',
      'android:value': 'false',
    });
  });

  test('uses the notification icon', async () => {
    const application = await readApplication();
    const iconPath = project.resolvePath(
      `${RESOURCE_DIRECTORY}/drawable-xxxhdpi/notification_icon.png`,
    );

    expect(getAttributes(application['meta-data'])).toContainEqual({
      'android:name': 'expo.modules.notifications.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    });
    expect(existsSync(iconPath)).toBe(true);
  });
});

describe('theme', () => {
  test('sets the accent on a DayNight theme', async () => {
    const styles = await project.readXml(`${RESOURCE_DIRECTORY}/values/styles.xml`);

    const appTheme = AndroidConfig.Styles.getStyleParent(styles, { name: 'AppTheme' });
    expect(appTheme.$.parent).toBe('Theme.AppCompat.DayNight.NoActionBar');
    expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('matches the %s color tokens', async (colorScheme, valuesDirectory) => {
    const palette = createPalette({ colorScheme, accentName: 'green', isHighContrast: false });

    const colors = await project.readXml(`${RESOURCE_DIRECTORY}/${valuesDirectory}/colors.xml`);

    expect(AndroidConfig.Colors.getColorsAsObject(colors)).toMatchObject({
      colorAccent: palette.accent,
      splashscreen_background: palette.pageBackground,
    });
  });
});

test('does not mirror the layout for a right-to-left language', async () => {
  const strings = await project.readXml(`${RESOURCE_DIRECTORY}/values/strings.xml`);

  expect(strings.resources.string).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});

test('opts out of predictive back, so that Back reaches BackHandler', async () => {
  const application = await readApplication();

  expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
});

test('a change of font size does not recreate the activity', async () => {
  const [activity] = getAttributes((await readApplication()).activity);

  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['fontScale', 'uiMode']),
  );
});
