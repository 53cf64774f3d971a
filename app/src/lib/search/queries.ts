import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useIsFetching,
} from '@tanstack/react-query'

import type { Schemas, Story } from '@/api/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

/** The server ignores the rest of a longer query. */
export const MAX_SEARCH_TEXT_LENGTH = 200

const SEARCH_KEY_PREFIX = 'storySearch'
const CACHE_TIME_MS = 60_000

type SearchPage = Schemas['StorySearchResponse']

export type StorySearchQuery = UseInfiniteQueryResult<Story[]>

function flattenPages({ pages }: InfiniteData<SearchPage>): Story[] {
  return pages.flatMap(({ items }) => items)
}

/** A new `searchText` aborts the previous request, and keeps its stories as placeholder data. */
export function useStorySearchQuery(searchText: string): StorySearchQuery {
  const { api } = useRuntime()
  return useInfiniteQuery({
    queryKey: [SEARCH_KEY_PREFIX, searchText],
    async queryFn({ pageParam, signal }) {
      const params = { query: searchText, cursor: pageParam }
      return (await api.get<SearchPage>('/stories', { params, signal })).data
    },
    initialPageParam: null as SearchPage['nextCursor'],
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
    // A refetch requests every loaded page again, so only a search without results repeats itself.
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => state.data === undefined,
  })
}

export function useIsSearchFetching(): boolean {
  return useIsFetching({ queryKey: [SEARCH_KEY_PREFIX] }) > 0
}
