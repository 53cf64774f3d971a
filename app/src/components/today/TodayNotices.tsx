import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { Edition } from '@/api/types'
import { Banner } from '@/components/ui/Banner'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { strings } from '@/i18n'
import { useTodayStore } from '@/lib/reading/todayStore'
import type { IsoDate } from '@/lib/time/ist'

import { ArrivalBanner } from './ArrivalBanner'
import { HiddenStoryOffer } from './HiddenStoryOffer'

type Props = { edition: Edition; latestIdQuery: UseQueryResult<IsoDate> }

export function TodayNotices({ edition, latestIdQuery }: Props): ReactElement {
  const { newEdition, readNow } = strings.reading.today
  const latestId = latestIdQuery.data ?? edition.id
  const showLatestEdition = (): void => useTodayStore.setState({ pinnedEditionId: latestId })
  return (
    <>
      {latestId > edition.id ? (
        <Banner
          icon="sunny-outline"
          message={newEdition}
          action={{ label: readNow, onPress: showLatestEdition }}
        />
      ) : (
        <ArrivalBanner latestEditionId={latestId} hasRefreshFailed={latestIdQuery.isError} />
      )}
      <StaleContentBanner query={latestIdQuery} />
      <HiddenStoryOffer edition={edition} />
    </>
  )
}
