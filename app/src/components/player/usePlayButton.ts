import type { IconName } from '@/components/ui/Icon'
import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import { pausePlayback, playEpisode } from '@/lib/player/controller'
import { useIsFinished, useTimeline } from '@/lib/player/hooks'
import { isPlaybackActive, usePlaybackStore } from '@/lib/player/playerStore'
import { useRuntime } from '@/lib/runtime/useRuntime'

type PlayButtonProps = { icon: IconName; label: string; onPress: () => void }

export function usePlayButton(episode: Episode): PlayButtonProps {
  const runtime = useRuntime()
  const isActive = usePlaybackStore(isPlaybackActive)
  const isFinished = useIsFinished(useTimeline(episode))
  const { play, pause, replay } = strings.player
  if (isActive) return { icon: 'pause', label: pause, onPress: pausePlayback }
  return {
    icon: 'play',
    label: isFinished ? replay : play,
    onPress: () => playEpisode(runtime, episode),
  }
}
