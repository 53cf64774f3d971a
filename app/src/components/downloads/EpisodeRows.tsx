import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { strings } from '@/i18n'
import { deleteDownload, downloadEpisode } from '@/lib/downloads/actions'
import { type Download, getDaysLeft } from '@/lib/downloads/downloadsStore'
import { formatTotalSize } from '@/lib/downloads/format'
import type { Transfer } from '@/lib/downloads/transfersStore'
import { playAndOpenPlayer } from '@/lib/player/openPlayer'
import { formatEditionDate } from '@/lib/reading/labels'
import { useRuntime } from '@/lib/runtime/useRuntime'
import type { IsoDate } from '@/lib/time/ist'
import { useClock, useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

const { cancelOne, deleteOne, details, failed, playHint, progress } = strings.player.downloads

type Props = Omit<ComponentProps<typeof ListRow>, 'title'> & {
  editionId: IsoDate
  deleteIcon: IconName
  formatDeleteLabel: (date: string) => string
}

function EpisodeRow({
  editionId,
  deleteIcon,
  formatDeleteLabel,
  ...rowProps
}: Props): ReactElement {
  const runtime = useRuntime()
  const date = formatEditionDate(editionId, useToday())
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow title={date} trailing={null} {...rowProps} />
      </View>
      <IconButton
        icon={deleteIcon}
        label={formatDeleteLabel(date)}
        color="textSecondary"
        fill={null}
        onPress={() => void deleteDownload(runtime, editionId)}
      />
    </View>
  )
}

export function DownloadedEpisodeRow({ download }: { download: Download }): ReactElement {
  const runtime = useRuntime()
  const subtitle = useClock((now) =>
    details(formatTotalSize([download]), getDaysLeft(download, now)),
  )
  return (
    <EpisodeRow
      editionId={download.episode.editionId}
      icon="play-circle"
      subtitle={subtitle}
      accessibilityHint={playHint}
      onPress={() => playAndOpenPlayer(runtime, download.episode)}
      deleteIcon="trash-outline"
      formatDeleteLabel={deleteOne}
    />
  )
}

export function TransferRow({ transfer }: { transfer: Transfer }): ReactElement {
  const runtime = useRuntime()
  const { episode, status, percent } = transfer
  const hasFailed = status === 'failed'
  return (
    <EpisodeRow
      editionId={episode.editionId}
      icon={hasFailed ? 'alert-circle-outline' : 'arrow-down-circle-outline'}
      subtitle={hasFailed ? failed : progress(percent)}
      onPress={hasFailed ? () => void downloadEpisode(runtime, episode, 'manual') : undefined}
      deleteIcon="close"
      formatDeleteLabel={cancelOne}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  main: { flex: 1 },
})
