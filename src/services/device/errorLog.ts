import { File, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';
import { describeError } from './describeError';

const MAX_ENTRY_COUNT = 100;

/** One JSON object a line, oldest first. Neither platform backs up the cache directory. */
function getLogFile(): File {
  return new File(Paths.cache, 'errors.jsonl');
}

function appendEntry(entry: string): void {
  const file = getLogFile();
  const entries = file.exists ? file.textSync().split('\n') : [];
  file.write([...entries, entry].slice(-MAX_ENTRY_COUNT).join('\n'));
}

/** Writes to the log file and the system log. Never throws, because its callers handle failures. */
export function logError(operation: string, error: unknown): void {
  const time = new Date().toISOString();
  const entry = JSON.stringify({ time, operation, ...describeError(error) });
  console.error(entry);
  try {
    appendEntry(entry);
  } catch (writeError) {
    console.error(JSON.stringify({ time, operation: 'logError', ...describeError(writeError) }));
  }
}

export function clearErrorLog(): void {
  deleteIfExists(getLogFile());
}
