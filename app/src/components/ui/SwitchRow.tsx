import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { durationsMs, radii, useColors } from '@/theme'

import type { IconName } from './Icon'
import { ListRow } from './ListRow'

const THUMB_SIZE = 22
const THUMB_TRAVEL = 20
const TRACK_PADDING = 4

type Props = {
  title: string
  subtitle?: string
  icon?: IconName
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch. It moves only when `isOn` does, so a caller can refuse a change. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const colors = useColors()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.press }) },
    ],
  }))
  const thumbColor = isOn ? colors.onPrimary : colors.textSecondary
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.brand : colors.divider }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
})
