import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_MODULE = /^\/?(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/;

/** Throws unless the production bundle of `platform` holds the app and no development module. */
function verifyBundle(platform: string): void {
  const directory = path.join('dist/native/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name): string[] => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
    )
    .filter((source) => !source.includes('node_modules/'));

  if (!sources.includes('/src/registerApp.tsx')) {
    throw new Error(`The source map in ${directory} does not list /src/registerApp.tsx`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} app modules, none from a development directory`);
}

verifyBundle('ios');
verifyBundle('android');
