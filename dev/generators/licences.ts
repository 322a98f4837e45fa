/**
 * Writes content/licences.json from the direct dependencies and the packages in the production
 * bundles. Run `npm run build` first.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const BUNDLE_DIRECTORY = path.join(PROJECT_ROOT, 'dist/native');
const OUTPUT_PATH = path.join(PROJECT_ROOT, 'content/licences.json');

/** Matches the innermost package of a path, such as `node_modules/a/node_modules/@scope/b`. */
const PACKAGE_DIRECTORY = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_NAME = /^licen[cs]e(\.md|\.txt)?$/i;
const COPYRIGHT_LINE = /^[ \t]*Copyright (\(c\)|©|\d{4}).*$/gm;

/** For works whose package has neither a copyright line nor an `author`. */
const FALLBACK_COPYRIGHTS = [
  {
    namePattern: /^(@react-native\/|metro-)/,
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  { namePattern: /^Material Symbols$/, copyright: 'Copyright Google LLC' },
];

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  licence: string;
  copyright: string;
  /** The content of the licence file, or an empty string when the package has none. */
  text: string;
}

/** The icon font's own notice is missing from the package that ships it. */
const IONICONS_NOTICE: Notice = {
  name: 'Ionicons',
  licence: 'MIT',
  copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  text: '',
};

function readJson<Content>(...pathSegments: string[]): Content {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function listBundledSources(): string[] {
  const filePaths = existsSync(BUNDLE_DIRECTORY)
    ? readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    : [];
  const sourceMapPaths = filePaths.filter((filePath) => filePath.endsWith('.map'));
  if (sourceMapPaths.length === 0) {
    throw new Error(`No source maps in ${BUNDLE_DIRECTORY}. Run "npm run build" first.`);
  }
  return sourceMapPaths.flatMap(
    (filePath) => readJson<{ sources: string[] }>(BUNDLE_DIRECTORY, filePath).sources,
  );
}

function listPackageDirectories(): string[] {
  const { dependencies = {} } = readJson<PackageManifest>(PROJECT_ROOT, 'package.json');
  const direct = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const bundled = listBundledSources().flatMap(
    (source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? [],
  );
  return [...new Set([...direct, ...bundled])]
    .sort()
    .map((directory) => path.join(PROJECT_ROOT, directory));
}

function findCopyright(name: string, text: string, author?: PackageManifest['author']): string {
  const copyrightLines = text.match(COPYRIGHT_LINE);
  if (copyrightLines) {
    return copyrightLines.map((line) => line.trim()).join('\n');
  }
  if (author) {
    return `Copyright (c) ${typeof author === 'string' ? author : author.name}`;
  }
  const fallback = FALLBACK_COPYRIGHTS.find(({ namePattern }) => namePattern.test(name));
  if (!fallback) {
    throw new Error(`${name} names no copyright holder. Add it to FALLBACK_COPYRIGHTS.`);
  }
  return fallback.copyright;
}

/** Returns the package's notice and, for an @expo-google-fonts package, its font's as well. */
function readNotices(directory: string): Notice[] {
  const { name, license, author } = readJson<PackageManifest>(directory, 'package.json');
  // A font package declares "<code licence> AND <font licence>".
  const [licence, fontLicence] = license?.split(' AND ') ?? [];
  if (!licence) {
    throw new Error(`${name} has no "license" in its package.json`);
  }

  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_NAME.test(entry));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  const notice = { name, licence, copyright: findCopyright(name, text, author), text };
  return fontLicence ? [notice, readFontNotice(directory, fontLicence)] : [notice];
}

function readFontNotice(directory: string, licence: string): Notice {
  const { family } = readJson<{ family: string }>(directory, 'metadata.json');
  const text = readFileSync(path.join(directory, 'LICENSE_FONT'), 'utf8');
  return { name: family, licence, copyright: findCopyright(family, text), text };
}

/** Removes copyright lines, horizontal rules and hard wrapping, so that the text fits any width. */
function formatLicenceText(text: string): string {
  return text
    .replace(COPYRIGHT_LINE, '')
    .replace(/^[-=]{3,}$/gm, '')
    .replace(/^[ \t]+|[ \t\r]+$/gm, '')
    .replace(/(?<=.{40})\n(?=[^\n*])/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns one text per SPDX identifier, from the first notice that has one. */
function collectTexts(notices: Notice[]): Record<string, string> {
  const licences = [...new Set(notices.map((notice) => notice.licence))].sort();
  return Object.fromEntries(
    licences.map((licence) => {
      const source = notices.find((notice) => notice.licence === licence && notice.text);
      if (!source) {
        throw new Error(`No package under ${licence} includes the licence text`);
      }
      return [licence, formatLicenceText(source.text)];
    }),
  );
}

async function generateLicences(): Promise<void> {
  const allNotices = [...listPackageDirectories().flatMap(readNotices), IONICONS_NOTICE];
  // A package that is installed in several versions is listed once.
  const noticesByName = new Map(allNotices.map((notice) => [notice.name, notice]));
  const notices = [...noticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));

  const content = JSON.stringify({
    packages: notices.map(({ name, licence, copyright }) => ({ name, licence, copyright })),
    texts: collectTexts(notices),
  });
  const prettierOptions = await resolveConfig(OUTPUT_PATH);
  writeFileSync(OUTPUT_PATH, await format(content, { ...prettierOptions, filepath: OUTPUT_PATH }));
  console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
}

void generateLicences();
