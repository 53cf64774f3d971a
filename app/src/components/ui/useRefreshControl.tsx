import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useColors } from '@/theme'

/** Pull to refresh. The spinner shows only for a pull, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!onRefresh) return undefined
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true)
        void onRefresh().finally(() => setIsRefreshing(false))
      }}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  )
}
