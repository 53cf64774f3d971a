import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'

import { useContentStyle } from '@/components/ui/contentInsets'
import { computeScrollProgress } from '@/lib/voices/scrollProgress'
import { useColors } from '@/theme'

/** A scroll view under a progress bar. Both run on the UI thread, so scrolling renders nothing. */
export function ProgressScrollView({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors()
  const contentStyle = useContentStyle()
  const progress = useSharedValue(0)
  const handleScroll = useAnimatedScrollHandler((event) => {
    progress.set(computeScrollProgress(event))
  })
  const trackStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }))
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }))

  return (
    <>
      <Animated.View aria-hidden style={[{ backgroundColor: colors.divider }, trackStyle]}>
        <Animated.View
          testID="reading-progress"
          style={[styles.bar, { backgroundColor: colors.brand }, barStyle]}
        />
      </Animated.View>
      <Animated.ScrollView onScroll={handleScroll} contentContainerStyle={contentStyle}>
        {children}
      </Animated.ScrollView>
    </>
  )
}

const styles = StyleSheet.create({ bar: { height: 3, transformOrigin: 'left' } })
