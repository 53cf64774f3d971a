import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, onlineManager } from '@tanstack/react-query'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakeBottomSheet'))
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}))

beforeEach(async () => {
  await AsyncStorage.clear()
  onlineManager.setOnline(true)
  focusManager.setFocused(undefined)
})
