import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useColors } from '@/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = {
  icon: IconName
  title: string
  message: string
  /** The Button that says what to do next. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={34} color="brand" />
      </View>
      <Text role="heading" variant="sectionTitle" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  message: { maxWidth: 300 },
  actions: { gap: spacing.sm, minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
})
