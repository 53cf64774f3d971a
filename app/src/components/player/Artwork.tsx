import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppLogo } from '@/components/ui/AppLogo'
import { spacing } from '@/theme'

const MIN_SIZE = 56
const MAX_SIZE = 240

/** Fills the height that the headline and controls leave. It is omitted below MIN_SIZE. */
export function Artwork(): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(0)
  const size = Math.min(availableHeight - spacing.xl, MAX_SIZE)
  return (
    <View
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.area}
    >
      <View style={styles.frame}>{size >= MIN_SIZE && <AppLogo size={size} />}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  frame: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
})
