import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/Icon'
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { type Direction, formatPercent, getDirection } from '@/lib/markets/format'
import { useServices } from '@/lib/runtime/useRuntime'
import { type ColorName, radii, spacing, useColors } from '@/theme'

const ARROW_SIZE = 15

type DirectionStyle = { icon: IconName; color: ColorName; fill: ColorName }

export const DIRECTION_STYLES: Record<Direction, DirectionStyle> = {
  up: { icon: 'caret-up-sharp', color: 'positive', fill: 'positiveSubtle' },
  down: { icon: 'caret-down-sharp', color: 'negative', fill: 'negativeSubtle' },
  flat: { icon: 'swap-horizontal', color: 'textSecondary', fill: 'cardMuted' },
}

type Props = { changePct: number; hasFill?: boolean }

/** A percentage move with its arrow. */
export function Change({ changePct, hasFill = false }: Props): ReactElement {
  const colors = useColors()
  const { accessibility } = useServices()
  const direction = getDirection(changePct)
  const percent = formatPercent(changePct)
  const { icon, color, fill } = DIRECTION_STYLES[direction]
  return (
    <View style={[styles.change, hasFill && [styles.pill, { backgroundColor: colors[fill] }]]}>
      <Icon
        name={icon}
        size={ARROW_SIZE * Math.min(accessibility.getFontScale(), MAX_FONT_SCALE)}
        color={color}
      />
      <Text
        aria-label={strings.reading.markets.change[direction](percent)}
        variant="captionStrong"
        color={color}
        isTabular
      >
        {percent}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.pill },
})
