import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme'

/** An outlet's name, for use inside the control that opens it. */
export function SourceLabel({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant="captionStrong" color="brand" style={styles.name}>
        {name}
      </Text>
      <Icon name="open-outline" size={14} color="brand" />
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
})
