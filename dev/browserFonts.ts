import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Asset } from 'expo-asset';

function declareFonts(assets: Record<string, number>): FontFace[] {
  return Object.entries(assets).map(([family, asset]) => {
    const face = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`);
    document.fonts.add(face);
    return face;
  });
}

/**
 * Stands in for the fonts that a phone build embeds. Resolves once those that every screen uses
 * have loaded. The browser fetches a Japanese font when text first needs it.
 */
export async function loadBrowserFonts(): Promise<void> {
  declareFonts({ BIZUDPGothic_400Regular, BIZUDPGothic_700Bold });
  const faces = declareFonts({
    Ionicons,
    OpenSans_400Regular,
    OpenSans_600SemiBold,
    OpenSans_700Bold,
  });
  await Promise.all(faces.map((face) => face.load()));
}
