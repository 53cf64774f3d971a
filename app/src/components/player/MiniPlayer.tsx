import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppLogo } from '@/components/ui/AppLogo'
import { IconButton } from '@/components/ui/IconButton'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import { dismissPlayer } from '@/lib/player/controller'
import { formatChapterTitle } from '@/lib/player/format'
import { useCurrentSectionId, useTimeline } from '@/lib/player/hooks'
import { openPlayer } from '@/lib/player/openPlayer'
import { floatingShadow, radii, spacing, useColors } from '@/theme'

import { MiniPlayerStatus } from './MiniPlayerStatus'
import { usePlayButton } from './usePlayButton'

const ARTWORK_SIZE = 38
const PADDING = 10

/** With its margin, at the default text size. */
export const MINI_PLAYER_HEIGHT = 68

export function MiniPlayer({ episode }: { episode: Episode }): ReactElement {
  const colors = useColors()
  const timeline = useTimeline(episode)
  const sectionId = useCurrentSectionId(timeline)
  const playButton = usePlayButton(episode)
  const { openHint, dismiss } = strings.player.mini
  return (
    <View
      role="toolbar"
      aria-label={strings.player.title}
      style={[styles.bar, { backgroundColor: colors.primary }]}
    >
      <PressableScale accessibilityHint={openHint} onPress={openPlayer} style={styles.main}>
        <AppLogo size={ARTWORK_SIZE} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="onPrimary" isScaleCapped>
            {formatChapterTitle(sectionId)}
          </Text>
          <MiniPlayerStatus episode={episode} timeline={timeline} />
        </View>
      </PressableScale>
      <IconButton {...playButton} color="onPrimary" fill={null} />
      <IconButton
        icon="close"
        label={dismiss}
        onPress={dismissPlayer}
        color="onPrimary"
        fill={null}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.floating,
    boxShadow: floatingShadow,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
    paddingVertical: PADDING,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
})
