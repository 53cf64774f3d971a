import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme'

import { Text } from './Text'

type Props = {
  title: string
  /** A trailing caption, such as "4 stories". */
  detail?: string
  children?: ReactNode
}

export function SectionHeading({ title, detail, children }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1 },
})
