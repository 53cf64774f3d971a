import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { spacing } from '@/theme'

export function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" isCentered style={styles.text}>
      {strings.reading.edition.disclaimer}
    </Text>
  )
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing.sm } })
