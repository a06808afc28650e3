import { setUpNativeProject } from './nativeProject';

const project = setUpNativeProject('ios');

async function readPlistKeys(filePath) {
  const { plist } = await project.readXml(filePath);
  return plist.dict[0].key ?? [];
}

test('has no entitlement, so neither push nor iCloud', async () => {
  expect(await readPlistKeys('Fennel/Fennel.entitlements')).toEqual([]);
});

describe('Info.plist', () => {
  let keys;

  beforeAll(async () => {
    keys = await readPlistKeys('Fennel/Info.plist');
  });

  test('names a launch screen', () => {
    expect(keys).toContain('UILaunchStoryboardName');
  });

  test('adopts the scene life cycle, without which an Xcode 27 build asserts at launch', () => {
    expect(keys).toContain('UIApplicationSceneManifest');
    expect(project.readText('Fennel/Info.plist')).toMatch(
      /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
  });

  test('has no usage description but that of Face ID', () => {
    expect(keys.filter((key) => key.includes('UsageDescription'))).toEqual([
      'NSFaceIDUsageDescription',
    ]);
    expect(project.readText('Fennel/Info.plist')).toContain(
      '<string>Fennel uses Face ID to unlock your diary.</string>',
    );
  });

  test('has no background mode', () => {
    expect(keys).not.toContain('UIBackgroundModes');
  });

  test('does not expose the Documents directory to Files or Finder', () => {
    expect(keys).not.toContain('UIFileSharingEnabled');
    expect(keys).not.toContain('LSSupportsOpeningDocumentsInPlace');
    expect(keys).not.toContain('UISupportsDocumentBrowser');
  });
});

describe('AppDelegate', () => {
  test('leaves the window to the scene delegate', () => {
    const source = project.readText('Fennel/AppDelegate.swift');

    expect(source).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(source).not.toContain('UIWindow(');
  });

  test('still passes the launch to its subscribers', () => {
    expect(project.readText('Fennel/AppDelegate.swift')).toContain(
      'super.application(application, didFinishLaunchingWithOptions: launchOptions)',
    );
  });
});

describe('ios-privacy module', () => {
  let linkedModule;

  beforeAll(() => {
    const { modules } = project.runAutolinking('resolve', '--platform', 'apple');
    linkedModule = modules.find(({ packageName }) => packageName === 'ios-privacy');
  });

  function readSwiftSource(className) {
    return project.readText(`${linkedModule.pods[0].podspecDir}/${className}.swift`);
  }

  test('is autolinked with its classes, also in release builds', () => {
    expect(linkedModule).toMatchObject({
      pods: [{ podName: 'IosPrivacy' }],
      modules: [{ class: 'IosPrivacyModule' }],
      appDelegateSubscribers: ['BackupExclusionAppDelegateSubscriber'],
      debugOnly: false,
    });
  });

  test('defines the subscriber class that it registers', () => {
    expect(readSwiftSource('BackupExclusionAppDelegateSubscriber')).toContain(
      'public class BackupExclusionAppDelegateSubscriber: ExpoAppDelegateSubscriber',
    );
  });

  test('defines the module and the function that the screen privacy service calls', () => {
    expect(readSwiftSource('IosPrivacyModule')).toMatch(
      /class IosPrivacyModule: Module.*Name\("IosPrivacy"\).*AsyncFunction\("dismissShareSheet"\)/s,
    );
  });
});
