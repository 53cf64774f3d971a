import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { deleteAllDownloads } from '@/lib/downloads/actions'
import { findDownload, RETENTION_DAYS, useDownloadsStore } from '@/lib/downloads/downloadsStore'
import { formatTotalSize } from '@/lib/downloads/format'
import { useTransfersStore } from '@/lib/downloads/transfersStore'
import { goToTab } from '@/lib/navigation/navigate'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { spacing } from '@/theme'

import { DownloadedEpisodeRow, TransferRow } from './EpisodeRows'

const { title, total, policy, emptyTitle, deleteAll, confirmDeleteAll } = strings.player.downloads

export function DownloadsScreen(): ReactElement {
  const runtime = useRuntime()
  const downloads = useDownloadsStore((state) => state.downloads)
  // A transfer that replaces a download would list its edition twice.
  const transfers = useTransfersStore((state) => state.transfers).filter(
    ({ episode }) => !findDownload(episode.editionId),
  )
  const [isConfirming, setIsConfirming] = useState(false)

  function handleDeleteAll(): void {
    setIsConfirming(false)
    void deleteAllDownloads(runtime)
  }

  return (
    <Screen>
      <NavigationHeader title={title} />
      <ScreenScrollView>
        {downloads.length + transfers.length === 0 ? (
          <EmptyState
            icon="arrow-down-circle-outline"
            title={emptyTitle}
            message={policy(RETENTION_DAYS)}
          >
            <Button label={strings.common.goToToday} onPress={() => goToTab('/')} />
          </EmptyState>
        ) : (
          <Text color="textSecondary" style={styles.policy}>
            {policy(RETENTION_DAYS)}
          </Text>
        )}
        {transfers.length > 0 && (
          <ListGroup>
            {transfers.map((transfer) => (
              <TransferRow key={transfer.episode.editionId} transfer={transfer} />
            ))}
          </ListGroup>
        )}
        {downloads.length > 0 && (
          <>
            <ListGroup title={total(downloads.length, formatTotalSize(downloads))}>
              {downloads.map((download) => (
                <DownloadedEpisodeRow key={download.episode.editionId} download={download} />
              ))}
            </ListGroup>
            <ListGroup>
              <ListRow
                icon="trash-outline"
                title={deleteAll}
                isDestructive
                trailing={null}
                onPress={() => setIsConfirming(true)}
              />
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
      <ConfirmSheet
        {...confirmDeleteAll}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={handleDeleteAll}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ policy: { marginHorizontal: spacing.xs } })
