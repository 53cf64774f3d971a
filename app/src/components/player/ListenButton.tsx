import type { ReactElement } from 'react'

import type { Edition } from '@/api/types'
import { IconButton } from '@/components/ui/IconButton'
import { strings } from '@/i18n'
import { extractEpisode } from '@/lib/episodes/episode'
import { playAndOpenPlayer } from '@/lib/player/openPlayer'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { showToast } from '@/lib/toast/toastStore'

export function ListenButton({ edition }: { edition: Edition }): ReactElement {
  const runtime = useRuntime()

  function handlePress(): void {
    const episode = extractEpisode(edition)
    if (episode) playAndOpenPlayer(runtime, episode)
    else showToast(strings.player.listen.pending)
  }

  return (
    <IconButton icon="headset-outline" label={strings.player.listen.button} onPress={handlePress} />
  )
}
