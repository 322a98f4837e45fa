import { XML } from 'expo/config-plugins';

import { readDependencyAndroidManifests } from './dependencyManifests';
import {
  createTemporaryProject,
  PREBUILD_TIMEOUT_MS,
  type TemporaryProject,
} from './temporaryProject';

const EXPECTED_BACKUP_RULES = {
  exclude: [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
  ].map((domain) => ({ $: { domain, path: '.' } })),
};

let project: TemporaryProject;
let manifest;

beforeAll(async () => {
  project = createTemporaryProject();
  project.runCommand('expo', ['prebuild', '--no-install', '--platform', 'android']);
  manifest = (await XML.parseXMLAsync(readMainFile('AndroidManifest.xml'))).manifest;
}, PREBUILD_TIMEOUT_MS);

afterAll(() => project.deleteDirectory());

function readMainFile(relativePath: string) {
  return project.readFile(`android/app/src/main/${relativePath}`);
}

/** Parses the XML resource that an attribute of `<application>` refers to. */
function readReferencedResource(attribute: string) {
  const reference = manifest.application[0].$[attribute];
  return XML.parseXMLAsync(readMainFile(`${reference.replace('@', 'res/')}.xml`));
}

function getPermissionName(element) {
  return element.$['android:name'];
}

function listBlockedPermissions() {
  return manifest['uses-permission']
    .filter((element) => element.$['tools:node'] === 'remove')
    .map(getPermissionName);
}

/** Merges permissions as Gradle does, except for those of libraries that it downloads. */
async function listMergedPermissions() {
  const dependencies = await Promise.all(readDependencyAndroidManifests().map(XML.parseXMLAsync));
  const requested = [manifest, ...dependencies.map((document) => document.manifest)]
    .flatMap((element) => element['uses-permission'] ?? [])
    .map(getPermissionName);
  const blocked = listBlockedPermissions();
  return [...new Set(requested)].filter((name) => !blocked.includes(name)).sort();
}

describe('backup', () => {
  it('disables allowBackup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('excludes every domain on Android 11 and earlier', async () => {
    const rules = await readReferencedResource('android:fullBackupContent');

    expect(rules).toEqual({ 'full-backup-content': EXPECTED_BACKUP_RULES });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every domain from %s on Android 12 and later',
    async (section) => {
      const rules = await readReferencedResource('android:dataExtractionRules');

      expect(rules['data-extraction-rules'][section]).toEqual([EXPECTED_BACKUP_RULES]);
    },
  );
});

describe('permissions', () => {
  it('requests only what the camera, the store and reminders need, dependencies included', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  it.each([
    'android.permission.RECORD_AUDIO',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.gms.permission.AD_ID',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s', (permission) => {
    expect(listBlockedPermissions()).toContain(permission);
  });
});

describe('notifications', () => {
  it.each([
    ['provider', 'com.google.firebase.provider.FirebaseInitProvider'],
    ['service', 'expo.modules.notifications.service.ExpoFirebaseMessagingService'],
    ['service', 'com.google.firebase.messaging.FirebaseMessagingService'],
    ['receiver', 'com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  ])('removes the %s %s', (element, name) => {
    expect(manifest.application[0][element]).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });

  it("blocks ShortcutBadger's 16 launcher permissions", () => {
    const badgePermissions = listBlockedPermissions().filter((name) =>
      /badge|launcher/i.test(name),
    );

    expect(badgePermissions).toHaveLength(16);
  });

  it('has no Firebase project to contact', () => {
    expect(project.readFile('android/app/build.gradle')).not.toContain('google-services');
  });

  it('has a status bar icon of its own', () => {
    expect(readMainFile('AndroidManifest.xml')).toContain('@drawable/notification_icon');
  });
});

describe('localization', () => {
  it.each([
    ['en', 'Anbai'],
    ['ja', 'あんばい帳'],
  ])('names the app in %s', (language, expectedName) => {
    expect(readMainFile(`res/values-b+${language}/strings.xml`)).toContain(
      `<string name="app_name">"${expectedName}"</string>`,
    );
  });

  it("disables right-to-left layout, which would swap the body map's sides", () => {
    expect(readMainFile('res/values/strings.xml')).toMatch(
      /name="ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  it('offers English and Japanese as app languages', async () => {
    const resource = await readReferencedResource('android:localeConfig');

    expect(resource['locale-config'].locale).toEqual([
      { $: { 'android:name': 'en' } },
      { $: { 'android:name': 'ja' } },
    ]);
  });
});

describe('main activity', () => {
  it('is locked to portrait', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('has no URL scheme for the development client', () => {
    expect(readMainFile('AndroidManifest.xml')).not.toContain('exp+');
  });
});
