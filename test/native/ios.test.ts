import { readDependencyPrivacyManifests } from './dependencyManifests';
import {
  createTemporaryProject,
  PREBUILD_TIMEOUT_MS,
  type TemporaryProject,
} from './temporaryProject';

const PURPOSE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const SUBSCRIBER_CLASS = 'BackupExclusionAppDelegateSubscriber';

let project: TemporaryProject;
let infoPlist;
let privacyManifest: string;

beforeAll(() => {
  project = createTemporaryProject();
  project.runCommand('expo', ['prebuild', '--no-install', '--platform', 'ios']);
  const config = project.runCommand('expo', ['config', '--type', 'introspect', '--json']);
  infoPlist = JSON.parse(config).ios.infoPlist;
  privacyManifest = project.readFile('ios/Anbai/PrivacyInfo.xcprivacy');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => project.deleteDirectory());

function readLocalizedStrings(language: string) {
  const content = project.readFile(`ios/Anbai/Supporting/${language}.lproj/InfoPlist.strings`);
  const entries = [...content.matchAll(/^(\w+) = "(.*)";$/gm)];
  return Object.fromEntries(entries.map(([, key, value]) => [key, value]));
}

/** Returns the API categories and the reason codes, such as `C617.1`, that `content` declares. */
function findRequiredReasonDeclarations(content: string) {
  return new Set(content.match(/NSPrivacyAccessedAPICategory\w+|\b[0-9A-F]{4}\.\d\b/g));
}

describe('backup', () => {
  it('autolinks the backup exclusion subscriber into release builds', () => {
    const output = project.runCommand('expo-modules-autolinking', [
      'resolve',
      '--platform',
      'apple',
      '--json',
    ]);

    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: ['BackupExclusion'],
        appDelegateSubscribers: [SUBSCRIBER_CLASS],
        debugOnly: false,
      }),
    );
  });

  it('declares the autolinked subscriber as a public class', () => {
    expect(project.readFile(`modules/backup-exclusion/ios/${SUBSCRIBER_CLASS}.swift`)).toContain(
      `public class ${SUBSCRIBER_CLASS}: ExpoAppDelegateSubscriber`,
    );
  });

  it("keeps AsyncStorage's default exclusion", () => {
    expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  it('keeps the document directory out of the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });
});

describe('permissions', () => {
  it("declares only the camera, the photo library and the development client's network", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(new Set(keys)).toEqual(new Set([...PURPOSE_KEYS, 'NSLocalNetworkUsageDescription']));
  });

  it("has a build phase that strips the development client's network keys from releases", () => {
    expect(project.readFile('ios/Anbai.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it('has no entitlement, so none for push', () => {
    expect(project.readFile('ios/Anbai/Anbai.entitlements')).not.toContain('<key>');
  });

  it('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual([]);
  });
});

describe('localization', () => {
  it.each([
    ['en', 'Anbai'],
    ['ja', 'あんばい帳'],
  ])('names the app in %s', (language, expectedName) => {
    expect(readLocalizedStrings(language).CFBundleDisplayName).toBe(expectedName);
  });

  it.each(PURPOSE_KEYS)('uses the English %s as the default', (key) => {
    expect(infoPlist[key]).toBe(readLocalizedStrings('en')[key]);
  });

  it.each(PURPOSE_KEYS)('translates %s into Japanese', (key) => {
    expect(readLocalizedStrings('ja')[key]).toContain('写真');
  });

  it("disables right-to-left layout, which would swap the body map's sides", () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('offers English and Japanese as app languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
  });
});

describe('privacy manifest', () => {
  it('declares no tracking', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('declares no collected data', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('declares exactly the required-reason APIs that the dependencies declare', () => {
    const expected = findRequiredReasonDeclarations(readDependencyPrivacyManifests().join('\n'));

    expect(findRequiredReasonDeclarations(privacyManifest)).toEqual(expected);
  });
});

describe('scene life cycle', () => {
  it("declares Expo's scene delegate", () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('gives the scene delegate the React Native factory', () => {
    expect(project.readFile('ios/Anbai/AppDelegate.swift')).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
  });

  it('does not also start React Native from the app delegate', () => {
    expect(project.readFile('ios/Anbai/AppDelegate.swift')).not.toContain('startReactNative');
  });
});

describe('application target', () => {
  it('targets iPhone only', () => {
    const xcodeProject = project.readFile('ios/Anbai.xcodeproj/project.pbxproj');

    expect(new Set(xcodeProject.match(/TARGETED_DEVICE_FAMILY = .*;/g))).toEqual(
      new Set(['TARGETED_DEVICE_FAMILY = "1";']),
    );
  });

  it('has no URL scheme for the development client', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['anbai', 'app.anbai.diary'] },
    ]);
  });
});

it('embeds the text and icon fonts', () => {
  expect(infoPlist.UIAppFonts.toSorted()).toEqual([
    'BIZUDPGothic_400Regular.ttf',
    'BIZUDPGothic_700Bold.ttf',
    'Ionicons.ttf',
    'OpenSans_400Regular.ttf',
    'OpenSans_600SemiBold.ttf',
    'OpenSans_700Bold.ttf',
  ]);
});
