import type { NativeScrollEvent } from 'react-native'

/** Returns the scrolled fraction, from 0 to 1. Content that fits the viewport counts as read. */
export function computeScrollProgress(event: NativeScrollEvent): number {
  'worklet'
  const maxOffset = event.contentSize.height - event.layoutMeasurement.height
  if (maxOffset <= 0) return 1
  return Math.min(Math.max(event.contentOffset.y / maxOffset, 0), 1)
}
