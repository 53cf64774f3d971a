import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { ListRow } from '@/components/ui/ListRow'
import { strings } from '@/i18n'
import { useSavedStore } from '@/lib/saved/savedStore'

export function SavedStoriesRow(): ReactElement {
  const savedCount = useSavedStore(({ entries }) => entries.length)
  return (
    <ListRow
      icon="bookmark-outline"
      title={strings.reading.saved.title}
      value={savedCount > 0 ? String(savedCount) : undefined}
      onPress={() => router.navigate('/saved')}
    />
  )
}
