import type { ReactElement, ReactNode } from 'react'
import { Text as NativeText } from 'react-native'

import { useOpenLink } from '@/lib/links/useOpenLink'
import { useColors } from '@/theme'

export function InlineLink({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const colors = useColors()
  const openLink = useOpenLink('inAppBrowser')
  return (
    <NativeText
      role="link"
      onPress={() => openLink(url)}
      style={{ color: colors.brand, textDecorationLine: 'underline' }}
    >
      {children}
    </NativeText>
  )
}
