import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC, skipBack, skipForward } from '@/lib/player/position'
import { useColors } from '@/theme'

const SIZE = 56
const CLOCKWISE_ARROW_PATH = 'M44 28A16 16 0 1 1 28 12h5m-4.5-5l5 5l-5 5'

const DIRECTIONS = {
  back: { seconds: SKIP_BACK_SEC, formatLabel: strings.player.skipBack, onPress: skipBack },
  forward: {
    seconds: SKIP_FORWARD_SEC,
    formatLabel: strings.player.skipForward,
    onPress: skipForward,
  },
}

export function SkipButton({ direction }: { direction: keyof typeof DIRECTIONS }): ReactElement {
  const colors = useColors()
  const { seconds, formatLabel, onPress } = DIRECTIONS[direction]
  return (
    <PressableScale aria-label={formatLabel(seconds)} onPress={onPress} style={styles.button}>
      <View style={[StyleSheet.absoluteFill, direction === 'back' && styles.mirrored]}>
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={CLOCKWISE_ARROW_PATH}
            fill="none"
            stroke={colors.textPrimary}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="captionStrong" isScaleCapped>
        {seconds}
      </Text>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  mirrored: { transform: [{ scaleX: -1 }] },
})
