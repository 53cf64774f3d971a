import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { type ReactElement, use, useEffect, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { useServices } from '@/lib/runtime/useRuntime'
import { fontFamilies, radii, sizes, spacing, useColors } from '@/theme'

import { IsInSheetContext } from './Sheet'
import { MAX_FONT_SCALE, Text } from './Text'

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string
  hint?: string
  /** Replaces the hint, and is announced. */
  error?: string
  onBlur?: () => void
}

export function TextField({
  label,
  hint,
  error,
  onBlur,
  style,
  ...inputProps
}: Props): ReactElement {
  const colors = useColors()
  const { accessibility } = useServices()
  const [isFocused, setIsFocused] = useState(false)
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  const validBorderColor = isFocused ? colors.brand : colors.divider
  const note = error ?? hint

  useEffect(() => {
    if (error) accessibility.announce(error)
  }, [accessibility, error])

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
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false)
          onBlur?.()
        }}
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
