import type { ReactElement } from 'react'
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from 'react-native'

import type { Story } from '@/api/types'
import { StoryPreviewCard } from '@/components/stories/StoryPreviewCard'
import { Banner } from '@/components/ui/Banner'
import { useContentStyle } from '@/components/ui/contentInsets'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { openStory } from '@/lib/navigation/navigate'
import type { StorySearchQuery } from '@/lib/search/queries'
import { spacing } from '@/theme'

import { ResultsSkeleton } from './ResultsSkeleton'

function renderStory({ item }: ListRenderItemInfo<Story>): ReactElement {
  function openResult(): void {
    Keyboard.dismiss()
    openStory(item)
  }
  return <StoryPreviewCard story={item} onPress={openResult} />
}

function NextPageStatus({ query }: { query: StorySearchQuery }): ReactElement | null {
  if (!query.hasNextPage) return null
  if (!query.isError || query.isFetching) return <ResultsSkeleton cardCount={1} />
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={strings.archive.search.nextPageFailed}
      action={{ label: strings.common.staleContent.retry, onPress: query.fetchNextPage }}
    />
  )
}

type Props = { query: StorySearchQuery; caption: string }

export function ResultList({ query, caption }: Props): ReactElement {
  const contentStyle = useContentStyle()

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) void query.fetchNextPage()
  }

  return (
    <FlatList
      data={query.data}
      renderItem={renderStory}
      onEndReached={loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {!query.isFetchNextPageError && <StaleContentBanner query={query} />}
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  caption: { marginLeft: spacing.xs },
})
