import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { EditionPlaceholder } from '@/components/edition/EditionPlaceholder'
import { EditionReader } from '@/components/edition/EditionReader'
import { EditionSkeleton } from '@/components/edition/EditionSkeleton'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorState } from '@/components/ui/ErrorState'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { strings } from '@/i18n'
import { isEditionNotFoundError } from '@/lib/editions/queries'
import { adoptLatestEdition } from '@/lib/reading/adoption'
import { PUBLICATION_DEADLINE } from '@/lib/reading/arrival'
import { usePolledLatestIdQuery, useStoredEditionQuery } from '@/lib/reading/queries'
import { pinEdition, useTodayStore } from '@/lib/reading/todayStore'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { useToday } from '@/lib/time/useClock'

import { ArrivalBanner } from './ArrivalBanner'
import { HiddenStoryOffer } from './HiddenStoryOffer'
import { NewEditionOffer } from './NewEditionOffer'

function MissingEditionState({ query }: { query: UseQueryResult }): ReactElement {
  const { title, message, action } = strings.reading.today.empty
  if (!query.isError) return <EditionSkeleton />
  if (!isEditionNotFoundError(query.error))
    return <ErrorState error={query.error} onRetry={query.refetch} />
  return (
    <EmptyState icon="cafe-outline" title={title} message={message(PUBLICATION_DEADLINE)}>
      <Button label={action} onPress={query.refetch} />
    </EmptyState>
  )
}

export function TodayScreen(): ReactElement {
  const runtime = useRuntime()
  const today = useToday()
  const latestIdQuery = usePolledLatestIdQuery()
  const editionId = useTodayStore((state) => state.pinnedEditionId) ?? latestIdQuery.data
  const editionQuery = useStoredEditionQuery(editionId)
  const edition = editionQuery.data

  if (!edition) {
    return (
      <EditionPlaceholder date={today} isPushed={false}>
        <MissingEditionState query={editionId === undefined ? latestIdQuery : editionQuery} />
      </EditionPlaceholder>
    )
  }
  const latestId = latestIdQuery.data ?? edition.id
  return (
    <View onTouchStart={() => pinEdition(edition.id)} style={styles.screen}>
      <EditionReader
        key={edition.id}
        edition={edition}
        isPushed={false}
        notices={
          <>
            <ArrivalBanner latestEditionId={latestId} hasRefreshFailed={latestIdQuery.isError} />
            <StaleContentBanner query={latestIdQuery} />
          </>
        }
        offer={
          latestId > edition.id ? (
            <NewEditionOffer editionId={latestId} />
          ) : (
            <HiddenStoryOffer edition={edition} />
          )
        }
        onRefresh={() => adoptLatestEdition(runtime)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ screen: { flex: 1 } })
