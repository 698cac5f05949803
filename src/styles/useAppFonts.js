import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { fonts } from './theme.js';

const FONT_ASSETS = {
    [fonts.regular]: DMSans_400Regular,
    [fonts.medium]: DMSans_500Medium,
    [fonts.bold]: DMSans_700Bold,
    [fonts.mono]: DMMono_400Regular,
    ...MaterialCommunityIcons.font,
};

/** Returns true once loading has settled. After an error, text uses the system font. */
export function useAppFonts() {
    const [isLoaded, error] = useFonts(FONT_ASSETS);
    return isLoaded || error !== null;
}
