import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorState } from '@/components/ui/ErrorState'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { strings } from '@/i18n'
import { goToTab } from '@/lib/navigation/navigate'
import { useVoicesPieceQuery } from '@/lib/voices/pieceQuery'

import { PieceReader } from './PieceReader'
import { PieceSkeleton } from './PieceSkeleton'

export function PieceScreen({ pieceId }: { pieceId: string }): ReactElement {
  const query = useVoicesPieceQuery(pieceId)
  if (query.data) {
    return <PieceReader piece={query.data} notice={<StaleContentBanner query={query} />} />
  }

  const { title, message, action } = strings.voices.reader.notFound
  return (
    <Screen hasGlow>
      <NavigationHeader />
      <ScreenScrollView>
        {query.isPending && <PieceSkeleton />}
        {query.data === null && (
          <EmptyState icon="book-outline" title={title} message={message}>
            <Button label={action} onPress={() => goToTab('/voices')} />
          </EmptyState>
        )}
        {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
      </ScreenScrollView>
    </Screen>
  )
}
