import { shareAsync } from 'expo-sharing'
import { captureRef } from 'react-native-view-shot'

import { nativeSharing } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

test.each(['/cache/score.png', 'file:///cache/score.png'])(
  'shares an image captured at %s by its file URI',
  async (location) => {
    captureRef.mockResolvedValue(location)
    await nativeSharing.shareViewAsImage({})
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/score.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    })
  },
)
