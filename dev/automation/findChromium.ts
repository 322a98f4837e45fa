import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` when it is set, and otherwise the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is set to ${configuredPath}, which does not exist`);
    }
    return configuredPath;
  }

  const directories = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
        'Install Chromium, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
