import { strings } from '@/i18n'

export function formatResultCount(storyCount: number, hasNextPage: boolean): string {
  const { noResults, partialResultCount, resultCount } = strings.archive.search
  if (storyCount === 0) return noResults.title
  return hasNextPage ? partialResultCount(storyCount) : resultCount(storyCount)
}
