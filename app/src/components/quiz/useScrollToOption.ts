import { type ComponentProps, useEffect, useRef } from 'react'
import type { LayoutRectangle, ScrollView } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { useBottomInset } from '@/components/ui/contentInsets'
import type { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { spacing } from '@/theme'

type OptionScroll = {
  scrollViewProps: ComponentProps<typeof ScreenScrollView>
  /** `layout` must be relative to the top of the scroll view's content. */
  setOptionLayout: (index: number, layout: LayoutRectangle) => void
}

/** Scrolls the shortest distance that shows the whole option at `optionIndex`, once it is set. */
export function useScrollToOption(optionIndex: number | undefined): OptionScroll {
  const scrollRef = useRef<ScrollView>(null)
  const offsetRef = useRef(0)
  const viewportHeightRef = useRef(0)
  const optionLayoutsRef = useRef<LayoutRectangle[]>([])
  const bottomInset = useBottomInset()
  const isMotionReduced = useReducedMotion()

  useEffect(() => {
    const layout = optionIndex !== undefined && optionLayoutsRef.current[optionIndex]
    if (!layout) return
    const visibleHeight = viewportHeightRef.current - bottomInset
    const minOffset = layout.y + layout.height + spacing.sm - visibleHeight
    const maxOffset = layout.y - spacing.lg
    const y = Math.min(Math.max(offsetRef.current, minOffset), maxOffset)
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })
  }, [bottomInset, isMotionReduced, optionIndex])

  return {
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: (event) => (offsetRef.current = event.nativeEvent.contentOffset.y),
      onLayout: (event) => (viewportHeightRef.current = event.nativeEvent.layout.height),
    },
    setOptionLayout: (index, layout) => (optionLayoutsRef.current[index] = layout),
  }
}
