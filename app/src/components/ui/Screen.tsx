import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useColors } from '@/theme'

import { HeaderGlow } from './HeaderGlow'

type Props = { hasGlow?: boolean; children: ReactNode }

/** The root of every screen. It clears the status bar; useContentStyle clears the bottom edge. */
export function Screen({ hasGlow = false, children }: Props): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      {hasGlow && <HeaderGlow />}
      {children}
    </View>
  )
}
