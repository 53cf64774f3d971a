import type { ReactElement, ReactNode } from 'react'

import type { Edition, Story } from '@/api/types'
import { IconButton } from '@/components/ui/IconButton'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { shareStory } from '@/lib/reading/shareStory'
import { useServices } from '@/lib/runtime/useRuntime'
import { useToday } from '@/lib/time/useClock'

import { BookmarkButton } from './BookmarkButton'
import { CorrectionNotes } from './CorrectionNotes'
import { NextStory } from './NextStory'
import { StoryHeadline } from './StoryHeadline'
import { StoryOverline } from './StoryOverline'
import { StorySources } from './StorySources'
import { Takeaway } from './Takeaway'

type Props = {
  story: Story
  pageUrl: string
  /** Undefined for a saved story whose edition is not on the phone. */
  edition: Edition | undefined
  notice: ReactNode
}

export function StoryDetail({ story, pageUrl, edition, notice }: Props): ReactElement {
  const { sharing } = useServices()
  const today = useToday()
  return (
    <Screen>
      <NavigationHeader>
        <BookmarkButton story={story} pageUrl={pageUrl} hasFill />
        <IconButton
          icon="share-outline"
          label={strings.reading.story.share}
          onPress={() => shareStory(sharing, story, pageUrl)}
        />
      </NavigationHeader>
      <ScreenScrollView>
        <StoryOverline story={story} isDated={story.editionId !== today} />
        <StoryHeadline role="heading" variant="headline" selectable>
          {story.headline}
        </StoryHeadline>
        <Text variant="reading" selectable>
          {story.summary}
        </Text>
        <Takeaway text={story.takeaway} hasLabel />
        <CorrectionNotes corrections={story.corrections} editionId={story.editionId} />
        <StorySources story={story} edition={edition} />
        {notice}
        <Text variant="caption" color="textSecondary">
          {strings.reading.story.disclaimer}
        </Text>
        {edition && <NextStory edition={edition} storyId={story.id} />}
      </ScreenScrollView>
    </Screen>
  )
}
