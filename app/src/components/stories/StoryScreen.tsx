import { type ReactElement, useState } from 'react'

import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { ErrorState } from '@/components/ui/ErrorState'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { strings } from '@/i18n'
import { isEditionNotFoundError, useEditionQuery } from '@/lib/editions/queries'
import { findStory } from '@/lib/editions/sections'
import { useSavedStory } from '@/lib/saved/savedStore'
import type { IsoDate } from '@/lib/time/ist'

import { StoryDetail } from './StoryDetail'
import { StorySkeleton } from './StorySkeleton'

type Props = { date: IsoDate; storyId: string }

export function StoryScreen({ date, storyId }: Props): ReactElement {
  const query = useEditionQuery(date)
  // Held from the first render, so that removing the bookmark offline does not empty the screen.
  const [savedCopy] = useState(useSavedStory(storyId))
  const edition = query.data
  const story = edition ? findStory(edition, storyId) : savedCopy?.story
  const pageUrl = (edition ?? savedCopy)?.pageUrl

  if (story && pageUrl) {
    const notice = <StaleContentBanner query={query} />
    return <StoryDetail story={story} pageUrl={pageUrl} edition={edition} notice={notice} />
  }
  if (edition || isEditionNotFoundError(query.error)) {
    return <NotFoundScreen {...strings.reading.story.notFound} />
  }
  return (
    <Screen>
      <NavigationHeader />
      <ScreenScrollView>
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <StorySkeleton />
        )}
      </ScreenScrollView>
    </Screen>
  )
}
