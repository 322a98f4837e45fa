import { Platform } from 'react-native';

/** The fonts are embedded at build time, from the list in `app.json`. */
function selectFamily(fileName: string, postScriptName: string): string {
  return Platform.OS === 'ios' ? postScriptName : fileName;
}

const JAPANESE_BOLD = selectFamily('BIZUDPGothic_700Bold', 'BIZUDPGothic-Bold');

export const FONT_FAMILIES = {
  en: {
    regular: selectFamily('OpenSans_400Regular', 'OpenSans-Regular'),
    semibold: selectFamily('OpenSans_600SemiBold', 'OpenSans-SemiBold'),
    bold: selectFamily('OpenSans_700Bold', 'OpenSans-Bold'),
  },
  ja: {
    regular: selectFamily('BIZUDPGothic_400Regular', 'BIZUDPGothic-Regular'),
    semibold: JAPANESE_BOLD,
    bold: JAPANESE_BOLD,
  },
};
