import { useWindowDimensions } from 'react-native'

import { useServices } from '@/lib/runtime/useRuntime'

const MIN_TWO_COLUMN_WIDTH = 340

/** Whether a small screen or large text leaves less than `minWidth` points, at normal text size. */
export function useIsNarrow(minWidth: number = MIN_TWO_COLUMN_WIDTH): boolean {
  // useWindowDimensions also re-renders when the font scale changes.
  const { width } = useWindowDimensions()
  return width / useServices().accessibility.getFontScale() < minWidth
}
