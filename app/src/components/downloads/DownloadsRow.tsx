import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { ListRow } from '@/components/ui/ListRow'
import { strings } from '@/i18n'
import { useDownloadsStore } from '@/lib/downloads/downloadsStore'
import { formatTotalSize } from '@/lib/downloads/format'

export function DownloadsRow(): ReactElement {
  const downloads = useDownloadsStore((state) => state.downloads)
  const { title, none } = strings.player.downloads
  return (
    <ListRow
      icon="arrow-down-circle-outline"
      title={title}
      value={downloads.length > 0 ? formatTotalSize(downloads) : none}
      onPress={() => router.navigate('/settings/downloads')}
    />
  )
}
