import { getErrorCode } from './errorCode';

const MAX_FRAME_COUNT = 8;
const IDENTIFIER_PATTERN = /^[\w-]{1,64}$/;

/** The phrases of a message that may be kept. The rest can quote input, as `JSON.parse` does. */
const KNOWN_PHRASE_PATTERN = new RegExp(
  [
    'Error code \\d{1,4}(?=:)',
    'database disk image is malformed',
    'malformed (?:JSON|database schema)',
    'file is not a database',
    'database or disk is full',
    'database is locked',
    'disk I/O error',
    'unable to open database file',
    'attempt to write a readonly database',
    'no such (?:table|column)',
    '(?:CHECK|UNIQUE|NOT NULL|FOREIGN KEY) constraint failed',
    'already released',
    'No space left on device',
    'No such file or directory',
    'Permission denied',
    'JSON Parse error',
    'timed out after \\d+ ms',
    'isInternetReachable is false',
    '(?:initConnection|syncIOS) returned false',
    'fetchProducts returned no product',
  ].join('|'),
  'g',
);

export interface ErrorDescription {
  name?: string;
  code?: string;
  phrases: string[];
  frames: string[];
}

function toIdentifier(value: unknown): string | undefined {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : undefined;
}

/** A stack starts with the message, whose own lines can look like frames. */
function listFrames({ stack = '', message }: Error): string[] {
  const messageIndex = stack.indexOf(`: ${message}\n`);
  if (messageIndex === -1) return [];
  const lines = stack.slice(messageIndex + `: ${message}\n`.length).split('\n');
  return lines.slice(0, MAX_FRAME_COUNT).map((line) => line.trim());
}

/** Returns the parts of `error` that cannot contain a record's text. */
export function describeError(error: unknown): ErrorDescription {
  const code = toIdentifier(getErrorCode(error));
  if (!(error instanceof Error)) return { code, phrases: [], frames: [] };
  return {
    name: toIdentifier(error.name),
    code,
    phrases: [...new Set(error.message.match(KNOWN_PHRASE_PATTERN))],
    frames: listFrames(error),
  };
}
