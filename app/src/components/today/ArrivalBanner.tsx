import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/Banner'
import { strings } from '@/i18n'
import { useLatestCheckTime } from '@/lib/editions/queries'
import { useIsOnline } from '@/lib/network/connectivity'
import { getArrivalStatus, PUBLICATION_DEADLINE } from '@/lib/reading/arrival'
import type { IsoDate } from '@/lib/time/ist'
import { useClock } from '@/lib/time/useClock'

type Props = { latestEditionId: IsoDate; hasRefreshFailed: boolean }

/** Explains why the latest edition is not today's. */
export function ArrivalBanner({ latestEditionId, hasRefreshFailed }: Props): ReactElement | null {
  const isReachable = useIsOnline() && !hasRefreshFailed
  const latestCheckTime = useLatestCheckTime()
  const checkTime = isReachable ? latestCheckTime : undefined
  const status = useClock((now) => getArrivalStatus({ now, latestEditionId, checkTime }))
  const { due, late } = strings.reading.today
  if (status === 'due') return <Banner icon="time-outline" message={due(PUBLICATION_DEADLINE)} />
  if (status === 'late') return <Banner icon="time-outline" tone="warning" message={late} />
  return null
}
