import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { useIsOnline } from '@/lib/network/connectivity'

import { SearchOfflineState } from './SearchOfflineState'
import { SearchResults } from './SearchResults'
import { SearchSuggestions } from './SearchSuggestions'

type Props = { text: string; onChangeText: (text: string) => void; onClose: () => void }

/** Everything below the search field. */
export function SearchPanel({ text, onChangeText, onClose }: Props): ReactElement {
  const isOnline = useIsOnline()
  const trimmedText = text.trim()

  function selectTopic(topic: string): void {
    Keyboard.dismiss()
    onChangeText(topic)
  }

  if (trimmedText !== '') return <SearchResults searchText={trimmedText} onClose={onClose} />
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {isOnline ? (
        <SearchSuggestions onSelect={selectTopic} />
      ) : (
        <SearchOfflineState onClose={onClose} />
      )}
    </ScreenScrollView>
  )
}
