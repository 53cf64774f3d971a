import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Edition } from '@/api/types'
import { DownloadToggle } from '@/components/downloads/DownloadToggle'
import { Card } from '@/components/ui/Card'
import { Icon, type IconName } from '@/components/ui/Icon'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { type Episode, extractEpisode } from '@/lib/episodes/episode'
import { useIsUnavailableOffline } from '@/lib/player/hooks'
import { playAndOpenPlayer } from '@/lib/player/openPlayer'
import { useListenPrompt } from '@/lib/player/useListenPrompt'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { radii, sizes, spacing, useColors } from '@/theme'

type SummaryProps = { icon: IconName; title: string; subtitle: string; isMuted: boolean }

function Summary({ icon, title, subtitle, isMuted }: SummaryProps): ReactElement {
  const colors = useColors()
  return (
    <>
      <View
        style={[styles.circle, { backgroundColor: isMuted ? colors.cardMuted : colors.primary }]}
      >
        <Icon name={icon} size={24} color={isMuted ? 'textSecondary' : 'onPrimary'} />
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </>
  )
}

function EpisodeControls({
  episode,
  subtitle,
}: {
  episode: Episode
  subtitle: string
}): ReactElement {
  const runtime = useRuntime()
  const { title, isPlaying, isLoaded } = useListenPrompt(episode)
  const isUnavailable = useIsUnavailableOffline(episode) && !isLoaded
  return (
    <>
      <PressableScale onPress={() => playAndOpenPlayer(runtime, episode)} style={styles.main}>
        {isUnavailable ? (
          <Summary
            icon="cloud-offline-outline"
            title={title}
            subtitle={strings.player.listen.offline}
            isMuted
          />
        ) : (
          <Summary
            icon={isPlaying ? 'volume-high' : 'play'}
            title={title}
            subtitle={subtitle}
            isMuted={false}
          />
        )}
      </PressableScale>
      <DownloadToggle episode={episode} />
    </>
  )
}

type Props = { edition: Edition; subtitle: string }

export function ListenCard({ edition, subtitle }: Props): ReactElement {
  const episode = extractEpisode(edition)
  return (
    <Card style={styles.card}>
      {episode ? (
        <EpisodeControls episode={episode} subtitle={subtitle} />
      ) : (
        <View accessible style={styles.main}>
          <Summary
            icon="hourglass-outline"
            title={strings.player.listen.pending}
            subtitle={subtitle}
            isMuted
          />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.pill,
  },
  texts: { flex: 1, gap: 1 },
})
