import type { ExpoConfig } from 'expo/config'

const APPLICATION_ID = 'com.firstchai.app'

export const EMBEDDED_FONTS = ['400Regular', '500Medium', '600SemiBold', '800ExtraBold'].map(
  (face) => `@expo-google-fonts/inter/${face}/Inter_${face}.ttf`,
)

const config: ExpoConfig = {
  name: 'First Chai',
  slug: 'first-chai',
  scheme: 'firstchai',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Predictive back bypasses BackHandler, which closes sheets.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-font', { fonts: EMBEDDED_FONTS }],
    // These backup rules also exclude AsyncStorage, which must not be restored without the device id.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#7A3A98' }],
    [
      'expo-splash-screen',
      // The splash cannot know the reader's theme choice, so it uses one brand colour for both.
      { image: './assets/adaptive-foreground.png', imageWidth: 240, backgroundColor: '#674A8E' },
    ],
  ],
}

export default config
