import { type ReactElement, type ReactNode, useEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { ReaderCard } from '@/lib/reading/cards'
import { computeSnapIndex, dampOverscroll } from '@/lib/reading/swipe'
import { durationsMs, spacing } from '@/theme'

/** Whichever axis the finger travels this far along first gets the touch: swipe or body scroll. */
const AXIS_LOCK_DISTANCE = 12
const NEIGHBOUR_HEIGHT_REDUCTION = 0.05
/** Two, because a drag uncovers the edge of the card beyond the next one. */
const MOUNTED_NEIGHBOUR_COUNT = 2
const SNAP_TIMING = { duration: durationsMs.transition, easing: Easing.out(Easing.cubic) }

type PageProps = {
  index: number
  /** The fractional index at the centre of the screen. */
  position: SharedValue<number>
  pageWidth: number
  isCurrent: boolean
  children: ReactNode
}

function Page({ index, position, pageWidth, isCurrent, children }: PageProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = index - position.get()
    const scaleY = 1 - Math.min(Math.abs(distance), 1) * NEIGHBOUR_HEIGHT_REDUCTION
    return { transform: [{ translateX: distance * pageWidth }, { scaleY }] }
  })
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.page, !isCurrent && styles.inert, animatedStyle]}
    >
      {children}
    </Animated.View>
  )
}

type Props = {
  cards: ReaderCard[]
  index: number
  onIndexChange: (index: number) => void
  renderCard: (card: ReaderCard, isSettled: () => boolean) => ReactNode
}

export function CardPager({ cards, index, onIndexChange, renderCard }: Props): ReactElement {
  const pageWidth = useWindowDimensions().width - 2 * spacing.gutter + spacing.sm
  const lastIndex = cards.length - 1
  const position = useSharedValue(index)
  const dragStartPosition = useSharedValue(index)
  // The UI thread's copy of `index`: a second swipe can end before React has rendered the first.
  const snapIndex = useSharedValue(index)

  useEffect(() => {
    if (snapIndex.get() === index) return
    // An animation over a longer distance would pass cards that are not mounted.
    const isNeighbour = Math.abs(snapIndex.get() - index) <= MOUNTED_NEIGHBOUR_COUNT
    snapIndex.set(index)
    position.set(isNeighbour ? withTiming(index, SNAP_TIMING) : index)
  }, [index, position, snapIndex])

  const pan = Gesture.Pan()
    .withTestId('card-swipe')
    .activeOffsetX([-AXIS_LOCK_DISTANCE, AXIS_LOCK_DISTANCE])
    .failOffsetY([-AXIS_LOCK_DISTANCE, AXIS_LOCK_DISTANCE])
    .onStart(() => dragStartPosition.set(position.get()))
    .onUpdate(({ translationX }) => {
      position.set(dampOverscroll(dragStartPosition.get() - translationX / pageWidth, lastIndex))
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const startIndex = snapIndex.get()
      const distance = -translationX / pageWidth
      const velocity = -velocityX / pageWidth
      const targetIndex = isCompleted
        ? computeSnapIndex({ startIndex, lastIndex, distance, velocity })
        : startIndex
      snapIndex.set(targetIndex)
      position.set(withTiming(targetIndex, SNAP_TIMING))
      if (targetIndex !== startIndex) scheduleOnRN(onIndexChange, targetIndex)
    })

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.pager}>
        {cards.map(
          (card, cardIndex) =>
            Math.abs(cardIndex - index) <= MOUNTED_NEIGHBOUR_COUNT && (
              <Page
                key={card.id}
                index={cardIndex}
                position={position}
                pageWidth={pageWidth}
                isCurrent={cardIndex === index}
              >
                {renderCard(card, () => position.get() === cardIndex)}
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0, left: spacing.gutter, right: spacing.gutter },
  inert: { pointerEvents: 'none' },
})
