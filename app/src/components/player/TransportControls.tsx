import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { PressableScale } from '@/components/ui/PressableScale'
import type { Episode } from '@/lib/episodes/episode'
import { usePlaybackStore } from '@/lib/player/playerStore'
import { radii, spacing, useColors } from '@/theme'

import { SkipButton } from './SkipButton'
import { usePlayButton } from './usePlayButton'

const PLAY_BUTTON_SIZE = 76

export function TransportControls({ episode }: { episode: Episode }): ReactElement {
  const colors = useColors()
  const { icon, label, onPress } = usePlayButton(episode)
  const isBuffering = usePlaybackStore((state) => state.status === 'buffering')
  return (
    <View style={styles.row}>
      <SkipButton direction="back" />
      <PressableScale
        aria-label={label}
        aria-busy={isBuffering}
        onPress={onPress}
        style={[styles.playButton, { backgroundColor: colors.primary }]}
      >
        {isBuffering ? (
          <ActivityIndicator size="large" color={colors.onPrimary} />
        ) : (
          <Icon name={icon} size={36} color="onPrimary" />
        )}
      </PressableScale>
      <SkipButton direction="forward" />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radii.pill,
  },
})
