// Subpath imports: the package roots would bundle every face and icon font, about 10 MB.
import Ionicons from '@expo/vector-icons/Ionicons'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import { useFonts } from 'expo-font'

/** True once the fonts have loaded or failed to; after a failure the system font is used. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_800ExtraBold,
    ...Ionicons.font,
  })
  return isLoaded || error !== null
}
