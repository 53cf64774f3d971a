import { Stack, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { EditionScreen } from '@/components/edition/EditionScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { isIsoDate } from '@/lib/time/ist'

// From iOS 26, a swipe to the right anywhere goes back. Here it must show the previous card.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false }

export default function EditionRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>()
  if (!isIsoDate(date)) return <NotFoundScreen />
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <EditionScreen key={date} date={date} />
    </>
  )
}
