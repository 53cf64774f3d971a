import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/Banner'
import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import { playEpisode } from '@/lib/player/controller'
import { usePlaybackProblem } from '@/lib/player/hooks'
import { useRuntime } from '@/lib/runtime/useRuntime'

export function ProblemBanner({ episode }: { episode: Episode }): ReactElement | null {
  const runtime = useRuntime()
  const problem = usePlaybackProblem(episode)
  if (!problem) return null

  const { message } = strings.player.problems[problem]
  if (problem === 'offline')
    return <Banner tone="warning" icon="cloud-offline-outline" message={message} />
  const action = { label: strings.common.retry, onPress: () => playEpisode(runtime, episode) }
  return <Banner tone="warning" icon="alert-circle-outline" message={message} action={action} />
}
