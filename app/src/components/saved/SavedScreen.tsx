import type { ReactElement } from 'react'
import { FlatList, type ListRenderItemInfo } from 'react-native'

import { BookmarkButton } from '@/components/stories/BookmarkButton'
import { StoryPreviewCard } from '@/components/stories/StoryPreviewCard'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { useContentStyle } from '@/components/ui/contentInsets'
import { EmptyState } from '@/components/ui/EmptyState'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { useRefreshControl } from '@/components/ui/useRefreshControl'
import { strings } from '@/i18n'
import { goToTab } from '@/lib/navigation/navigate'
import { useSavedCorrectionsQuery } from '@/lib/saved/corrections'
import { type SavedStory, useSavedStore } from '@/lib/saved/savedStore'

function renderEntry({ item }: ListRenderItemInfo<SavedStory>): ReactElement {
  return <StoryPreviewCard story={item.story} action={<BookmarkButton {...item} />} />
}

export function SavedScreen(): ReactElement {
  const entries = useSavedStore((state) => state.entries)
  const correctionsQuery = useSavedCorrectionsQuery()
  const contentStyle = useContentStyle()
  const refreshControl = useRefreshControl(correctionsQuery.refetch)
  const { title, empty, notChecked } = strings.reading.saved
  const { retry, retrying } = strings.common.staleContent
  const failureBanner = (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={notChecked}
      action={{
        label: correctionsQuery.isFetching ? retrying : retry,
        onPress: correctionsQuery.refetch,
      }}
    />
  )
  return (
    <Screen>
      <NavigationHeader title={title} />
      <FlatList
        data={entries}
        keyExtractor={({ story }) => story.id}
        renderItem={renderEntry}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={correctionsQuery.isError && entries.length > 0 ? failureBanner : null}
        ListEmptyComponent={
          <EmptyState icon="bookmark-outline" {...empty}>
            <Button label={strings.common.goToToday} onPress={() => goToTab('/')} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
