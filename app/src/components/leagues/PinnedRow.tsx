import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { useBottomInset } from '@/components/ui/contentInsets'
import { EdgeFade } from '@/components/ui/EdgeFade'
import { durationsMs, floatingShadow, radii, spacing, useColors } from '@/theme'

import { ROW_INSET } from './StandingRow'

const BORDER_WIDTH = 1
// The delay covers the frames before the list first reports its visible rows.
const ENTERING_ANIMATION = FadeIn.delay(durationsMs.press).duration(durationsMs.press)

type Props = { onHeightChange: (height: number) => void; children: ReactNode }

/** Holds a row at the bottom edge of the screen, over the list. */
export function PinnedRow({ onHeightChange, children }: Props): ReactElement {
  const colors = useColors()
  const paddingBottom = Math.max(useBottomInset(), spacing.sm)
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.overlay}>
      <View>
        <EdgeFade edge="bottom" color="background" />
      </View>
      <View style={{ paddingBottom, backgroundColor: colors.background }}>
        <View
          onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
          style={[styles.card, { backgroundColor: colors.brandSubtle, borderColor: colors.brand }]}
        >
          {children}
        </View>
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  card: {
    marginHorizontal: spacing.gutter,
    paddingHorizontal: ROW_INSET - BORDER_WIDTH,
    paddingVertical: 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    boxShadow: floatingShadow,
  },
})
