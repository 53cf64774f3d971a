import { createFakeAudioPlayer } from './fakeAudioPlayer'
import { createFakeEpisodeFiles } from './fakeEpisodeFiles'
import { createPushFake } from '../../dev/push-fake'

function createFakeNetwork() {
  const listeners = new Set()
  let state = { isConnected: true, isWifi: false }
  return {
    getState: async () => state,
    onChange(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    setState(changes) {
      state = { ...state, ...changes }
      listeners.forEach((listener) => listener(state))
    },
  }
}

export function createFakeSecureStorage() {
  const items = new Map()
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
  }
}

function createAsyncMock() {
  return jest.fn(async () => {})
}

export function createFakeServices() {
  return {
    apiBaseUrl: 'https://firstchai.example.com',
    accessibility: {
      isScreenReaderEnabled: jest.fn(async () => false),
      onScreenReaderChange: () => () => {},
      announce: jest.fn(),
      getFontScale: () => 1,
    },
    audioPlayer: createFakeAudioPlayer(),
    clock: { getNow: () => Date.now() },
    episodeFiles: createFakeEpisodeFiles(),
    haptics: { playSuccess: jest.fn(), playError: jest.fn(), playSelection: jest.fn() },
    links: {
      openInAppBrowser: createAsyncMock(),
      openExternalApp: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
    },
    network: createFakeNetwork(),
    push: createPushFake(),
    secureStorage: createFakeSecureStorage(),
    sharing: {
      shareText: createAsyncMock(),
      shareViewAsImage: createAsyncMock(),
      copyText: createAsyncMock(),
    },
    systemTheme: { apply: jest.fn() },
  }
}
