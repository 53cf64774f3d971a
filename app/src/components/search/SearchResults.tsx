import { memo, type ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorState } from '@/components/ui/ErrorState'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { useAnnouncement } from '@/lib/accessibility/useAnnouncement'
import { useIsOnline } from '@/lib/network/connectivity'
import { formatResultCount } from '@/lib/search/formatResultCount'
import { useStorySearchQuery } from '@/lib/search/queries'
import { useDebouncedText } from '@/lib/search/useDebouncedText'

import { ResultList } from './ResultList'
import { ResultsSkeleton } from './ResultsSkeleton'
import { SearchOfflineState } from './SearchOfflineState'

type Props = { searchText: string; onClose: () => void }

// Memoised, so that a keystroke does not render the results again.
const QueryResults = memo(function QueryResults({ searchText, onClose }: Props): ReactElement {
  const isOnline = useIsOnline()
  const query = useStorySearchQuery(searchText)
  const { noResults, searching, browse } = strings.archive.search
  const stories = query.isPlaceholderData ? undefined : query.data
  const countLabel = stories && formatResultCount(stories.length, query.hasNextPage)

  useAnnouncement(countLabel)

  function renderStatus(): ReactElement {
    if (stories) {
      const message = noResults.message(searchText)
      return (
        <EmptyState icon="search-outline" title={noResults.title} message={message}>
          <Button label={browse} onPress={onClose} />
        </EmptyState>
      )
    }
    if (!isOnline) return <SearchOfflineState onClose={onClose} />
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
    return <ResultsSkeleton cardCount={4} />
  }

  if (query.data?.length) {
    return <ResultList key={searchText} query={query} caption={countLabel ?? searching} />
  }
  return <ScreenScrollView keyboardDismissMode="on-drag">{renderStatus()}</ScreenScrollView>
})

export function SearchResults({ searchText, onClose }: Props): ReactElement {
  return <QueryResults searchText={useDebouncedText(searchText)} onClose={onClose} />
}
