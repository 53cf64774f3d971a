import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { type ReactElement, use, useState } from 'react'
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { useAnnouncement } from '@/lib/accessibility/useAnnouncement'
import { fontFamilies, radii, sizes, spacing, useColors } from '@/theme'

import { IsInSheetContext } from './Sheet'
import { MAX_FONT_SCALE, Text } from './Text'

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string
  hint?: string
  /** Replaces the hint, and is announced. */
  error?: string
}

export function TextField({ label, hint, error, style, ...inputProps }: Props): ReactElement {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  const validBorderColor = isFocused ? colors.brand : colors.divider
  const note = error ?? hint
  useAnnouncement(error)

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        // iOS takes its cursor colour from this. Android would draw an opaque selection with it.
        selectionColor={Platform.select({ ios: colors.brand })}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.textPrimary,
            backgroundColor: colors.card,
            borderColor: error ? colors.negative : validBorderColor,
          },
          style,
        ]}
      />
      {note !== undefined && (
        <Text variant="caption" color={error ? 'negative' : 'textSecondary'}>
          {note}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radii.inner,
    fontFamily: fontFamilies.medium,
    fontSize: 17,
  },
})
