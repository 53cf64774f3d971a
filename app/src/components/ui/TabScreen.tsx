import { useScrollToTop } from 'expo-router'
import { type ReactElement, type ReactNode, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { Screen } from './Screen'
import { ScreenScrollView } from './ScreenScrollView'

type Props = { onRefresh: () => Promise<unknown>; children: ReactNode }

/** The scrolling root of a tab. A press on the current tab scrolls it to the top. */
export function TabScreen(props: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null)
  useScrollToTop(scrollRef)
  return (
    <Screen hasGlow>
      <ScreenScrollView ref={scrollRef} {...props} />
    </Screen>
  )
}
