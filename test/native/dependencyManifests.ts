import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the directories of the installed production packages, transitive ones included. */
function listPackageDirectories() {
  const lockfile = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'));
  return Object.entries<{ dev?: boolean; link?: boolean }>(lockfile.packages)
    .filter(([location, { dev, link }]) => location.startsWith('node_modules/') && !dev && !link)
    .map(([location]) => path.join(PROJECT_ROOT, location))
    .filter(existsSync);
}

function hasIosCode(directory: string) {
  return readdirSync(directory).some((entry) => entry === 'ios' || entry.endsWith('.podspec'));
}

/** Returns the content of the manifests that Gradle merges from npm packages into a release. */
export function readDependencyAndroidManifests() {
  return listPackageDirectories()
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, 'utf8'));
}

export function readDependencyPrivacyManifests() {
  return listPackageDirectories()
    .filter(hasIosCode)
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((filePath) => filePath.endsWith('PrivacyInfo.xcprivacy'))
        .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8')),
    );
}
