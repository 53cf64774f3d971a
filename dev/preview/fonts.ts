import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import { loadAsync } from 'expo-font'

/** Loads the faces that a phone build embeds. */
export function loadPreviewFonts(): Promise<void> {
  return loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_800ExtraBold })
}
