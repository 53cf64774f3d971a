import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/Banner'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { strings } from '@/i18n'
import type { ArchiveMonth } from '@/lib/archive/useArchiveMonth'
import { useIsOnline } from '@/lib/network/connectivity'

/** Says when the listed editions are stale, or are only the stored ones. */
export function MonthBanner({ archive }: { archive: ArchiveMonth }): ReactElement {
  const { query, isStoredOnly } = archive
  const isOnline = useIsOnline()
  if (!isStoredOnly) return <StaleContentBanner query={query} />

  const { retry, retrying } = strings.common.staleContent
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={strings.archive.storedOnly[isOnline ? 'failed' : 'offline']}
      action={{ label: query.isFetching ? retrying : retry, onPress: query.refetch }}
    />
  )
}
