import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

import { ICON_GLYPHS } from '@/theme/iconGlyphs';

it('has the code points of the installed icon font', () => {
  expect(glyphMap).toMatchObject(ICON_GLYPHS);
});
