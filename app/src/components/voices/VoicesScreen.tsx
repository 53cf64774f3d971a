import type { ReactElement } from 'react'

import { ErrorState } from '@/components/ui/ErrorState'
import { IconButton } from '@/components/ui/IconButton'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { TabScreen } from '@/components/ui/TabScreen'
import { TileGridSkeleton } from '@/components/ui/TileGridSkeleton'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { strings } from '@/i18n'
import { useIsOnline } from '@/lib/network/connectivity'
import { useToday } from '@/lib/time/useClock'
import { useWeekNavigation } from '@/lib/voices/useWeekNavigation'
import { formatWeekRange } from '@/lib/voices/week'

import { WeekPieces } from './WeekPieces'

export function VoicesScreen(): ReactElement {
  const today = useToday()
  const isOnline = useIsOnline()
  const { query, links, changeWeek } = useWeekNavigation()
  const { title, subtitle, previousWeek, nextWeek } = strings.voices
  return (
    <TabScreen onRefresh={query.refetch}>
      <TitleHeader title={title} overline={links ? formatWeekRange(links.weekOf, today) : subtitle}>
        <IconButton
          icon="chevron-back"
          label={previousWeek}
          isDisabled={!links?.previousWeek}
          onPress={() => changeWeek('previousWeek')}
        />
        <IconButton
          icon="chevron-forward"
          label={nextWeek}
          isDisabled={!links?.nextWeek}
          onPress={() => changeWeek('nextWeek')}
        />
      </TitleHeader>
      <StaleContentBanner query={query} />
      {query.isPending && <TileGridSkeleton tileHeight={204} />}
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.data && (
        <WeekPieces
          week={query.data}
          isStale={query.isError || !isOnline}
          onRefresh={query.refetch}
        />
      )}
    </TabScreen>
  )
}
