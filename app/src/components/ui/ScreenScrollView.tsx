import type { ReactElement, Ref } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

import { useContentStyle } from './contentInsets'
import { useRefreshControl } from './useRefreshControl'

type Props = ScrollViewProps & { onRefresh?: () => Promise<unknown>; ref?: Ref<ScrollView> }

export function ScreenScrollView({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: Props): ReactElement {
  const contentStyle = useContentStyle()
  const refreshControl = useRefreshControl(onRefresh)
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      refreshControl={refreshControl}
      {...scrollViewProps}
    />
  )
}
