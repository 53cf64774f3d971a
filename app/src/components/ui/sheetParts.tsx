/** The library's own parts are screen reader elements with no action. These are not. */
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, useColors } from '@/theme'

const BORDER_WIDTH = 1

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  )
}

/** In the dark theme, only the border separates the sheet from its backdrop. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { background, divider } = useColors()
  return (
    <View
      style={[style, styles.background, { backgroundColor: background, borderColor: divider }]}
    />
  )
}

export function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().textSecondary }]} />
}

const styles = StyleSheet.create({
  background: {
    // The side borders lie beyond the screen's edges.
    marginHorizontal: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.floating,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    opacity: 0.5,
  },
})
