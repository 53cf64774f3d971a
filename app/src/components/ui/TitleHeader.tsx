import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { sizes, spacing, type TextVariant } from '@/theme'

import { Text } from './Text'

type Props = {
  title: string
  overline?: string
  titleVariant?: TextVariant
  /** Icon buttons. */
  children?: ReactNode
}

/** The large title of a tab. It has no gutter, because it sits inside the scrolling content. */
export function TitleHeader({ title, overline, titleVariant, children }: Props): ReactElement {
  const defaultVariant = useIsNarrow() ? 'headline' : 'screenTitle'
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text variant="label" color="textSecondary" isScaleCapped>
            {overline}
          </Text>
        )}
        <Text role="heading" variant={titleVariant ?? defaultVariant} isScaleCapped>
          {title}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
})
