import { spawnSync } from 'node:child_process';
import path from 'node:path';

import ts from 'typescript';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SOURCE_PATH = path.join(PROJECT_ROOT, 'src/lib/text/joinDetails.ts');

/** Checks `source` in place of a source file, and returns the lines that the compiler rejects. */
function listCompilerErrorLines(source) {
  const { config } = ts.readConfigFile(path.join(PROJECT_ROOT, 'tsconfig.json'), ts.sys.readFile);
  const { options, fileNames } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_ROOT);
  const host = ts.createCompilerHost(options);
  host.readFile = (fileName) => (fileName === SOURCE_PATH ? source : ts.sys.readFile(fileName));
  // The whole program, because a dependency's types can bring a later edition back.
  const program = ts.createProgram(fileNames, options, host);
  return program
    .getSemanticDiagnostics(program.getSourceFile(SOURCE_PATH))
    .map(({ file, start }) => file.getLineAndCharacterOfPosition(start).line + 1);
}

function listLinterErrorLines(source) {
  const { stdout } = spawnSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin/eslint'),
    ['--stdin', '--stdin-filename', SOURCE_PATH, '--format', 'json'],
    // In its single-run mode, typescript-eslint parses the file on disk and ignores stdin.
    {
      cwd: PROJECT_ROOT,
      input: source,
      encoding: 'utf8',
      env: { ...process.env, TSESTREE_SINGLE_RUN: 'false' },
    },
  );
  return JSON.parse(stdout)[0].messages.map(({ line }) => line);
}

it('rejects the built-ins that Hermes lacks, and accepts one that it has', () => {
  const unsupported = [
    '[1].toSorted()',
    'Object.groupBy([1], String)',
    'Map.groupBy([1], String)',
    'Array.fromAsync([1])',
    'new Set([1]).values().map(String)',
    'new Intl.Segmenter()',
  ];
  const expressions = [...unsupported, '[1].findLast(Boolean)'];
  const source = expressions
    .map((text, index) => `export const value${index} = ${text};`)
    .join('\n');
  const errorLines = [...listCompilerErrorLines(source), ...listLinterErrorLines(source)];

  expect(expressions.filter((_, index) => errorLines.includes(index + 1))).toEqual(unsupported);
});
