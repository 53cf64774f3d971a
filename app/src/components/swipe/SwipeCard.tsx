import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { EdgeFade } from '@/components/ui/EdgeFade'
import { useRefreshControl } from '@/components/ui/useRefreshControl'
import { floatingShadow, radii, spacing, useColors } from '@/theme'

const PADDING = 20

type Props = {
  /** Fixed below the scrolling body. */
  footer?: ReactNode
  /** Called when the body is pulled down. */
  onRefresh: () => Promise<unknown>
  children: ReactNode
}

export function SwipeCard({ footer, onRefresh, children }: Props): ReactElement {
  const colors = useColors()
  const refreshControl = useRefreshControl(onRefresh)
  return (
    <View role="article" style={[styles.shadow, { backgroundColor: colors.card }]}>
      <LinearGradient
        colors={[colors.brandSubtle, colors.card]}
        locations={[0, 0.42]}
        style={styles.card}
      >
        <View style={styles.body}>
          <ScrollView
            refreshControl={refreshControl}
            persistentScrollbar
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <EdgeFade edge="bottom" color="card" />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </LinearGradient>
    </View>
  )
}

const styles = StyleSheet.create({
  shadow: { flex: 1, borderRadius: radii.floating, boxShadow: floatingShadow },
  card: { flex: 1, borderRadius: radii.floating, overflow: 'hidden' },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: PADDING,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: PADDING, paddingTop: spacing.xs, paddingBottom: PADDING },
})
