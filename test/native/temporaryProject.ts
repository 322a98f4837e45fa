import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const CONFIGURATION_PATHS = [
  'package.json',
  'app.json',
  'assets/icons',
  'content/native',
  'modules',
  'plugins',
];

export const PREBUILD_TIMEOUT_MS = 180_000;

export type TemporaryProject = ReturnType<typeof createTemporaryProject>;

/** Copies the native configuration to a temporary directory, because prebuild writes beside it. */
export function createTemporaryProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'anbai-native-'));
  for (const relativePath of CONFIGURATION_PATHS) {
    cpSync(path.join(PROJECT_ROOT, relativePath), path.join(directory, relativePath), {
      recursive: true,
    });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));

  return {
    /** Runs an executable of node_modules/.bin offline, and returns its standard output. */
    runCommand: (executable: string, commandArguments: string[]) =>
      execFileSync(path.join(directory, 'node_modules/.bin', executable), commandArguments, {
        cwd: directory,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
        stdio: 'pipe',
        timeout: PREBUILD_TIMEOUT_MS,
      }),
    readFile: (relativePath: string) => readFileSync(path.join(directory, relativePath), 'utf8'),
    deleteDirectory: () => rmSync(directory, { recursive: true }),
  };
}
