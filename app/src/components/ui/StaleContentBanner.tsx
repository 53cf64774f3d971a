import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { strings } from '@/i18n'
import { useIsOnline } from '@/lib/network/connectivity'
import { formatTimestamp } from '@/lib/time/format'
import type { Instant } from '@/lib/time/ist'
import { useToday } from '@/lib/time/useClock'

import { Banner } from './Banner'

type Props = { query: UseQueryResult; updatedAt?: Instant }

/** Gives the age of a query's data while the phone is offline or after a failed refresh. */
export function StaleContentBanner({
  query,
  updatedAt = query.dataUpdatedAt,
}: Props): ReactElement | null {
  const isOnline = useIsOnline()
  const today = useToday()
  if (query.data === undefined || (isOnline && !query.isError)) return null

  const { offline, refreshFailed, retry, retrying } = strings.common.staleContent
  const time = formatTimestamp(updatedAt, today)
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={isOnline ? refreshFailed(time) : offline(time)}
      action={{ label: query.isFetching ? retrying : retry, onPress: () => void query.refetch() }}
    />
  )
}
