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

type ListScroll = {
  scrollRef: RefObject<ScrollView | null>
  /** 1 at the top, falling to 0 as the header scrolls away. */
  headerVisibility: SharedValue<number>
  isHeaderHidden: boolean
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
  handleHeaderLayout: (event: LayoutChangeEvent) => void
  handleCardLayout: (cardId: string, layout: LayoutRectangle) => void
  /** Leaves the list alone while its header is showing. */
  scrollToFirstCard: () => void
  findTopCardId: (cardIds: string[]) => string | undefined
}

/** Maps between the list's scroll offset and its cards, and starts it at `initialCardId`. */
export function useListScroll(initialCardId: string | undefined): ListScroll {
  const scrollRef = useRef<ScrollView>(null)
  const offsetRef = useRef(0)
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

  return {
    scrollRef,
    headerVisibility,
    isHeaderHidden,
    handleCardLayout,
    handleHeaderLayout(event) {
      headerHeightRef.current = event.nativeEvent.layout.height
      scrollToPendingCard()
    },
    handleScroll(event) {
      offsetRef.current = event.nativeEvent.contentOffset.y
      const visibleHeight = headerHeightRef.current - offsetRef.current
      // Offsets are rounded to device pixels, so less than one point counts as hidden.
      const isHidden = visibleHeight < 1
      headerVisibility.set(isHidden ? 0 : Math.min(visibleHeight / headerHeightRef.current, 1))
      setIsHeaderHidden(isHidden)
    },
    scrollToFirstCard() {
      if (isHeaderHidden)
        scrollRef.current?.scrollTo({ y: headerHeightRef.current, animated: false })
    },
    findTopCardId(cardIds) {
      const threshold = offsetRef.current - headerHeightRef.current + MIN_VISIBLE_CARD_HEIGHT
      return cardIds.find((cardId) => {
        const layout = cardLayoutsRef.current.get(cardId)
        return layout !== undefined && layout.y + layout.height > threshold
      })
    },
  }
}
