import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { Icon } from '@/components/ui/Icon'
import { PressableScale } from '@/components/ui/PressableScale'
import { ProgressCircle } from '@/components/ui/ProgressCircle'
import { strings } from '@/i18n'
import { deleteDownload, downloadEpisode } from '@/lib/downloads/actions'
import { useHasDownload } from '@/lib/downloads/downloadsStore'
import { findRunningTransfer, useTransfersStore } from '@/lib/downloads/transfersStore'
import type { Episode } from '@/lib/episodes/episode'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { radii, sizes, useColors } from '@/theme'

/** Starts a download, cancels a running one, or asks before deleting a complete one. */
export function DownloadToggle({ episode }: { episode: Episode }): ReactElement {
  const runtime = useRuntime()
  const colors = useColors()
  const buttonStyle = [styles.button, { backgroundColor: colors.card }]
  const hasDownload = useHasDownload(episode.editionId)
  const percent = useTransfersStore(
    (state) => findRunningTransfer(episode.editionId, state)?.percent,
  )
  const [isConfirming, setIsConfirming] = useState(false)
  const { toggle, cancel, progress, confirmDelete } = strings.player.downloads

  function handleToggle(): void {
    if (hasDownload) setIsConfirming(true)
    else void downloadEpisode(runtime, episode, 'manual')
  }

  function handleDelete(): void {
    setIsConfirming(false)
    void deleteDownload(runtime, episode.editionId)
  }

  return (
    <>
      {percent === undefined || hasDownload ? (
        <PressableScale
          role="switch"
          aria-label={toggle}
          aria-checked={hasDownload}
          onPress={handleToggle}
          style={buttonStyle}
        >
          <Icon
            name={hasDownload ? 'checkmark-circle' : 'arrow-down-circle-outline'}
            size={28}
            color="brand"
          />
        </PressableScale>
      ) : (
        <PressableScale
          aria-label={cancel}
          aria-valuetext={progress(percent)}
          onPress={handleDelete}
          style={buttonStyle}
        >
          <ProgressCircle size={24} fraction={percent / 100}>
            <View style={[styles.stopSymbol, { backgroundColor: colors.brand }]} />
          </ProgressCircle>
        </PressableScale>
      )}
      <ConfirmSheet
        {...confirmDelete}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={handleDelete}
      />
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stopSymbol: { width: 8, height: 8, borderRadius: 2 },
})
