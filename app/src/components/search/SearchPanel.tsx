import type { ReactElement } from 'react'
import { Keyboard, KeyboardAvoidingView } from 'react-native'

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

  return (
    // Android needs the padding too: an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {trimmedText === '' ? (
        <ScreenScrollView keyboardDismissMode="on-drag">
          {isOnline ? (
            <SearchSuggestions onSelect={selectTopic} />
          ) : (
            <SearchOfflineState onClose={onClose} />
          )}
        </ScreenScrollView>
      ) : (
        <SearchResults searchText={trimmedText} onClose={onClose} />
      )}
    </KeyboardAvoidingView>
  )
}
