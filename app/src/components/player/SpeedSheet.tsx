import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { PressableScale } from '@/components/ui/PressableScale'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { PLAYBACK_RATES, setPlaybackRate } from '@/lib/player/controller'
import { usePlayerStore } from '@/lib/player/playerStore'
import { radii, spacing, useColors } from '@/theme'

type Props = { isOpen: boolean; onClose: () => void }

export function SpeedSheet({ isOpen, onClose }: Props): ReactElement {
  const colors = useColors()
  const currentRate = usePlayerStore((state) => state.rate)
  const { title, value } = strings.player.speed

  function selectRate(rate: number): void {
    setPlaybackRate(rate)
    onClose()
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {PLAYBACK_RATES.map((rate) => {
          const isSelected = rate === currentRate
          return (
            <PressableScale
              key={rate}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectRate(rate)}
              style={[styles.option, { backgroundColor: isSelected ? colors.brand : colors.card }]}
            >
              <Text
                variant="cardTitle"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                isCentered
                isScaleCapped
              >
                {value(rate)}
              </Text>
            </PressableScale>
          )
        })}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: '30%', paddingVertical: 20, borderRadius: radii.card },
})
