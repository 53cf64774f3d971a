import { useIsFocused } from 'expo-router'
import { type ReactElement, useCallback, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native'

import { SearchField } from '@/components/search/SearchField'
import { SearchPanel } from '@/components/search/SearchPanel'
import { IconButton } from '@/components/ui/IconButton'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { useArchiveMonth } from '@/lib/archive/useArchiveMonth'
import { useAndroidBack } from '@/lib/navigation/useAndroidBack'
import { spacing } from '@/theme'

import { Calendar } from './Calendar'
import { MonthBanner } from './MonthBanner'
import { MonthEditions } from './MonthEditions'

export function ArchiveScreen(): ReactElement {
  const archive = useArchiveMonth()
  const isScreenFocused = useIsFocused()
  const [searchText, setSearchText] = useState<string | null>(null)
  const isSearchOpen = searchText !== null

  const closeSearch = useCallback(() => {
    Keyboard.dismiss()
    setSearchText(null)
  }, [])
  useAndroidBack(isSearchOpen && isScreenFocused, closeSearch)

  return (
    <Screen>
      {!isSearchOpen && <NavigationHeader title={strings.archive.title} />}
      <View style={[styles.searchBar, isSearchOpen && styles.openSearchBar]}>
        {isSearchOpen && (
          <IconButton
            icon="arrow-back"
            label={strings.archive.search.close}
            onPress={closeSearch}
          />
        )}
        <SearchField
          text={searchText ?? ''}
          onChangeText={setSearchText}
          onFocus={() => setSearchText((text) => text ?? '')}
        />
      </View>
      {/* Mounted before the field gains focus, or it would miss the keyboard's show event. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {isSearchOpen ? (
          <SearchPanel text={searchText} onChangeText={setSearchText} onClose={closeSearch} />
        ) : (
          <ScreenScrollView onRefresh={archive.query.refetch}>
            <Calendar archive={archive} />
            <MonthBanner archive={archive} />
            <MonthEditions archive={archive} />
          </ScreenScrollView>
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
  },
  content: { flex: 1 },
  openSearchBar: { marginTop: spacing.sm },
})
