import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export const FONT_ASSETS = {
  Ionicons,
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  OpenSans_700Bold,
  BIZUDPGothic_400Regular,
  BIZUDPGothic_700Bold,
};

export const FONT_FAMILIES = {
  en: {
    regular: 'OpenSans_400Regular',
    semibold: 'OpenSans_600SemiBold',
    bold: 'OpenSans_700Bold',
  },
  ja: {
    regular: 'BIZUDPGothic_400Regular',
    semibold: 'BIZUDPGothic_700Bold',
    bold: 'BIZUDPGothic_700Bold',
  },
} satisfies Record<string, Record<string, keyof typeof FONT_ASSETS>>;
