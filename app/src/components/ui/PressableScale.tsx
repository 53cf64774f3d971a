import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { durationsMs } from '@/theme'

const PRESSED_SCALE = 0.97

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

type Props = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The base of every control: a button that shrinks while it is pressed. */
export function PressableScale({ style, ...pressableProps }: Props): ReactElement {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  function animateScale(targetScale: number): void {
    scale.set(withTiming(targetScale, { duration: durationsMs.press }))
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, scaleStyle]}
    />
  )
}
