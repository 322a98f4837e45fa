import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { FONT_FAMILIES } from '@/theme/fonts';

import appConfig from '../../app.json';

const [, { fonts: fontPaths }] = appConfig.expo.plugins.find((plugin) => plugin[0] === 'expo-font');

/** Android names an embedded font by its file, and iOS by the UTF-16 name in its `name` table. */
function providesFamily(fontPath, family) {
  if (Platform.OS === 'android') return path.basename(fontPath, '.ttf') === family;
  return readFileSync(fontPath).includes(Buffer.from(family, 'utf16le').swap16());
}

it.each(Object.values(FONT_FAMILIES).flatMap(Object.values))('embeds a font named %s', (family) => {
  expect(fontPaths.filter((fontPath) => providesFamily(fontPath, family))).toHaveLength(1);
});
