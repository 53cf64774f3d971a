import type { ReactElement } from 'react'

import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { ErrorState } from '@/components/ui/ErrorState'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { strings } from '@/i18n'
import { isEditionNotFoundError, useEditionQuery } from '@/lib/editions/queries'
import type { IsoDate } from '@/lib/time/ist'

import { EditionPlaceholder } from './EditionPlaceholder'
import { EditionReader } from './EditionReader'
import { EditionSkeleton } from './EditionSkeleton'

export function EditionScreen({ date }: { date: IsoDate }): ReactElement {
  const query = useEditionQuery(date)
  if (query.data) {
    return (
      <EditionReader
        edition={query.data}
        isPushed
        notices={<StaleContentBanner query={query} />}
        onRefresh={query.refetch}
      />
    )
  }
  if (isEditionNotFoundError(query.error))
    return <NotFoundScreen {...strings.reading.edition.notFound} />
  return (
    <EditionPlaceholder date={date} isPushed>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <EditionSkeleton />
      )}
    </EditionPlaceholder>
  )
}
