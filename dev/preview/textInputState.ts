import { TextInput } from 'react-native'

// @gorhom/bottom-sheet calls this when a field loses focus, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null })
