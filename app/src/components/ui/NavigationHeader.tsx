import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n'
import { goBack } from '@/lib/navigation/navigate'
import { sizes, spacing } from '@/theme'

import { IconButton } from './IconButton'
import { Text } from './Text'

type Props = {
  title?: string
  backIcon?: 'arrow-back' | 'close' | 'chevron-down'
  onBack?: () => void
  /** Trailing controls. */
  children?: ReactNode
}

/** The fixed bar above the content of a pushed or modal screen. */
export function NavigationHeader({
  title,
  backIcon = 'arrow-back',
  onBack = goBack,
  children,
}: Props): ReactElement {
  const backLabel = backIcon === 'arrow-back' ? strings.common.back : strings.common.close
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="cardTitle" isCentered isScaleCapped>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
})
