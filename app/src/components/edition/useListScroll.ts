import { useScrollToTop } from 'expo-router'
import { type RefObject, useCallback, useRef, useState } from 'react'
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'

/** A card with less than this much left on screen has been read. */
const MIN_VISIBLE_CARD_HEIGHT = 120

type Options = {
  /** The rendered cards, from top to bottom. */
  cardIds: string[]
  /** Read on the first render only. Undefined starts the list at its header. */
  initialCardId: string | undefined
  onScrollToCard: (cardId: string) => void
}

type ListScroll = {
  scrollRef: RefObject<ScrollView | null>
  /** 1 at the top, falling to 0 as the header scrolls away. */
  headerVisibility: SharedValue<number>
  isHeaderHidden: boolean
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
  handleHeaderLayout: (event: LayoutChangeEvent) => void
  handleCardLayout: (cardId: string, layout: LayoutRectangle) => void
  /** Does nothing while the header is visible. */
  scrollToFirstCard: () => void
}

/** Maps between the list's scroll offset and its cards. */
export function useListScroll({ cardIds, initialCardId, onScrollToCard }: Options): ListScroll {
  const scrollRef = useRef<ScrollView>(null)
  const headerHeightRef = useRef(0)
  const cardLayoutsRef = useRef(new Map<string, LayoutRectangle>())
  const pendingCardIdRef = useRef(initialCardId)
  const headerVisibility = useSharedValue(1)
  const [isHeaderHidden, setIsHeaderHidden] = useState(false)
  useScrollToTop(scrollRef)

  // The header's and the card's layout events arrive in either order.
  const scrollToPendingCard = useCallback(() => {
    const layout = cardLayoutsRef.current.get(pendingCardIdRef.current ?? '')
    if (!layout || headerHeightRef.current === 0) return
    pendingCardIdRef.current = undefined
    scrollRef.current?.scrollTo({ y: headerHeightRef.current + layout.y, animated: false })
  }, [])

  const handleCardLayout = useCallback(
    (cardId: string, layout: LayoutRectangle) => {
      cardLayoutsRef.current.set(cardId, layout)
      scrollToPendingCard()
    },
    [scrollToPendingCard],
  )

  function findCardIdAtOffset(event: NativeScrollEvent): string | undefined {
    const { contentOffset, contentSize, layoutMeasurement } = event
    // The last card is too short to reach the top of the screen.
    const isAtBottom = contentSize.height - contentOffset.y - layoutMeasurement.height < 1
    if (isAtBottom) return cardIds.at(-1)
    const threshold = contentOffset.y - headerHeightRef.current + MIN_VISIBLE_CARD_HEIGHT
    return cardIds.find((cardId) => {
      const layout = cardLayoutsRef.current.get(cardId)
      return layout !== undefined && layout.y + layout.height > threshold
    })
  }

  return {
    scrollRef,
    headerVisibility,
    isHeaderHidden,
    handleCardLayout,
    handleHeaderLayout(event) {
      headerHeightRef.current = event.nativeEvent.layout.height
      scrollToPendingCard()
    },
    handleScroll({ nativeEvent }) {
      // A late event from a list that has left the screen has no size, and would read as its end.
      if (nativeEvent.layoutMeasurement.height === 0) return
      const visibleHeight = headerHeightRef.current - nativeEvent.contentOffset.y
      // Offsets are rounded to device pixels, so less than one point counts as hidden.
      const isHidden = visibleHeight < 1
      headerVisibility.set(isHidden ? 0 : Math.min(visibleHeight / headerHeightRef.current, 1))
      setIsHeaderHidden(isHidden)
      const cardId = findCardIdAtOffset(nativeEvent)
      if (cardId !== undefined) onScrollToCard(cardId)
    },
    scrollToFirstCard() {
      if (isHeaderHidden)
        scrollRef.current?.scrollTo({ y: headerHeightRef.current, animated: false })
    },
  }
}
