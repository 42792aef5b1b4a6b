import { CourierPrime_400Regular } from '@expo-google-fonts/courier-prime/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFonts } from 'expo-font';

/** True once loading has ended. If it fails, the app runs on system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    CourierPrime_400Regular,
    Fraunces_600SemiBold,
    Literata_400Regular,
    Literata_400Regular_Italic,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
  });
  return isLoaded || error !== null;
}
