import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';

/** True once loading is over. If it failed, the system's font does. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Literata_400Regular,
    Literata_600SemiBold,
    Nunito_600SemiBold,
    Nunito_800ExtraBold,
  });
  return isLoaded || error !== null;
}
