import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { clamp, type Timeline, toAudibleSec } from '@/lib/player/timeline'
import { radii, useColors } from '@/theme'

const THUMB_SIZE = 16

type Props = { timeline: Timeline; elapsedSec: number; isDragging: boolean }

/** One segment for each visible chapter. The first includes the greeting. */
export function ScrubberTrack({ timeline, elapsedSec, isDragging }: Props): ReactElement {
  const colors = useColors()
  const { chapters, audibleDurationSec } = timeline
  const startSecs = [
    0,
    ...chapters.slice(1).map(({ startSec }) => toAudibleSec(timeline, startSec)),
  ]
  return (
    <View style={styles.track}>
      {startSecs.map((startSec, index) => {
        const durationSec = (startSecs[index + 1] ?? audibleDurationSec) - startSec
        const percent = clamp((100 * (elapsedSec - startSec)) / durationSec, 0, 100)
        return (
          <View key={startSec} style={[styles.segment, { flex: durationSec }]}>
            <View style={[styles.remainder, { backgroundColor: colors.textSecondary }]} />
            <View style={{ width: `${percent}%`, backgroundColor: colors.brand }} />
          </View>
        )
      })}
      <View
        style={[
          styles.thumb,
          isDragging && styles.draggedThumb,
          { left: `${(100 * elapsedSec) / audibleDurationSec}%`, backgroundColor: colors.brand },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: 3, height: THUMB_SIZE },
  segment: { flexDirection: 'row', height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  remainder: { position: 'absolute', inset: 0, opacity: 0.25 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
  },
  draggedThumb: { transform: [{ scale: 1.4 }] },
})
