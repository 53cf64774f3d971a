import { execFileSync } from 'node:child_process'

let nativeConfig

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  )
  nativeConfig = JSON.parse(output)._internal.modResults
})

test('iOS declares the audio background mode', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toContain('audio')
})

test('Android requests the permissions of a media foreground service', () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission']

  expect(permissions.map((permission) => permission.$)).toEqual(
    expect.arrayContaining([
      { 'android:name': 'android.permission.FOREGROUND_SERVICE' },
      { 'android:name': 'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK' },
    ]),
  )
})

test('Android declares the playback service', () => {
  const [application] = nativeConfig.android.manifest.manifest.application

  expect(application.service.map((service) => service.$)).toContainEqual({
    'android:name': 'expo.modules.video.playbackService.ExpoVideoPlaybackService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'mediaPlayback',
  })
})
