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

  test('has no usage description', () => {
    expect(keys.filter((key) => key.includes('UsageDescription'))).toEqual([]);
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

describe('ios-privacy module', () => {
  let linkedModule;

  beforeAll(() => {
    const { modules } = project.runAutolinking('resolve', '--platform', 'apple');
    linkedModule = modules.find(({ packageName }) => packageName === 'ios-privacy');
  });

  test('is autolinked with its AppDelegate subscribers, also in release builds', () => {
    expect(linkedModule).toMatchObject({
      pods: [{ podName: 'IosPrivacy' }],
      appDelegateSubscribers: [
        'BackupExclusionAppDelegateSubscriber',
        'ShareSheetAppDelegateSubscriber',
      ],
      debugOnly: false,
    });
  });

  test('defines each subscriber class that it registers', () => {
    for (const className of linkedModule.appDelegateSubscribers) {
      const source = project.readText(`${linkedModule.pods[0].podspecDir}/${className}.swift`);

      expect(source).toContain(`public class ${className}: ExpoAppDelegateSubscriber`);
    }
  });
});
