import { type ReactElement, useRef } from 'react'
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { MAX_FONT_SCALE } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { MAX_SEARCH_TEXT_LENGTH, useIsSearchFetching } from '@/lib/search/queries'
import { fontFamilies, radii, sizes, spacing, useColors } from '@/theme'

const MIN_FULL_LABEL_WIDTH = 280

type Props = { text: string; onChangeText: (text: string) => void; onFocus: () => void }

export function SearchField({ text, onChangeText, onFocus }: Props): ReactElement {
  const colors = useColors()
  const isFetching = useIsSearchFetching()
  const inputRef = useRef<TextInput>(null)
  const { label, shortLabel, clear } = strings.archive.search
  const placeholder = useIsNarrow(MIN_FULL_LABEL_WIDTH) ? shortLabel : label

  function clearText(): void {
    onChangeText('')
    inputRef.current?.focus()
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      <View aria-hidden style={styles.icon}>
        {isFetching ? (
          <ActivityIndicator color={colors.brand} />
        ) : (
          <Icon name="search-outline" size={20} color="textSecondary" />
        )}
      </View>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={clear}
          color="textSecondary"
          fill={null}
          onPress={clearText}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  // The icon lies over the input's padding, so that a tap on it focuses the input.
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
})
