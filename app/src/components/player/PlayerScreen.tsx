import type { ReactElement } from 'react'

import { DownloadToggle } from '@/components/downloads/DownloadToggle'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { goToTab } from '@/lib/navigation/navigate'
import { usePlayerStore } from '@/lib/player/playerStore'

import { EpisodePlayer } from './EpisodePlayer'

export function PlayerScreen(): ReactElement {
  const episode = usePlayerStore((state) => state.episode)
  return (
    <Screen hasGlow>
      <NavigationHeader title={episode ? strings.player.title : undefined} backIcon="chevron-down">
        {episode && <DownloadToggle episode={episode} />}
      </NavigationHeader>
      {episode ? (
        <EpisodePlayer episode={episode} />
      ) : (
        <ScreenScrollView>
          <EmptyState icon="headset-outline" {...strings.player.empty}>
            <Button label={strings.common.goToToday} onPress={() => goToTab('/')} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  )
}
