// A subpath import: the package root would bundle every icon font.
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'

/** True once the icon font has loaded or failed to. Inter is embedded by app.config.ts. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts(Ionicons.font)
  return isLoaded || error !== null
}
