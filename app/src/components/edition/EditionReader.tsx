import { type ReactElement, useState } from 'react'

import { SwipeReader } from '@/components/swipe/SwipeReader'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { setCurrentCardId } from '@/lib/reading/positionStore'

import { EditionList } from './EditionList'
import type { ReaderProps } from './types'

type Props = ReaderProps & { onRefresh: () => Promise<unknown> }

/** Shows an edition in the reader's mode, and carries the current card across a change of mode. */
export function EditionReader({ onRefresh, ...readerProps }: Props): ReactElement {
  const readerMode = usePreferencesStore((preferences) => preferences.readerMode)
  const [initialListCardId, setInitialListCardId] = useState<string>()

  function switchToList(cardId: string | undefined): void {
    setInitialListCardId(cardId)
    usePreferencesStore.setState({ readerMode: 'list' })
  }

  function switchToSwipe(cardId: string | undefined): void {
    if (cardId !== undefined) setCurrentCardId(readerProps.edition.id, cardId)
    usePreferencesStore.setState({ readerMode: 'swipe' })
  }

  if (readerMode === 'swipe') return <SwipeReader {...readerProps} onSwitchMode={switchToList} />
  return (
    <EditionList
      {...readerProps}
      initialCardId={initialListCardId}
      onRefresh={onRefresh}
      onSwitchMode={switchToSwipe}
    />
  )
}
