import { type ReactElement, useState } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatDuration, formatSpokenDuration } from '@/lib/player/format'
import { useElapsedSec } from '@/lib/player/hooks'
import { usePlaybackStore } from '@/lib/player/playerStore'
import { seekToAudibleSec, skipBack, skipForward } from '@/lib/player/position'
import { clamp, type Timeline } from '@/lib/player/timeline'
import { sizes, spacing } from '@/theme'

import { ScrubberTrack } from './ScrubberTrack'

const DRAG_ACTIVATION_DISTANCE = 4
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
  if (nativeEvent.actionName === 'increment') skipForward()
  if (nativeEvent.actionName === 'decrement') skipBack()
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" isTabular isScaleCapped>
      {text}
    </Text>
  )
}

export function Scrubber({ timeline }: { timeline: Timeline }): ReactElement {
  const [width, setWidth] = useState(1)
  const [draggedSec, setDraggedSec] = useState<number | null>(null)
  const isBuffering = usePlaybackStore((state) => state.status === 'buffering')
  const playedSec = useElapsedSec(timeline)
  const elapsedSec = draggedSec ?? playedSec
  const durationSec = timeline.audibleDurationSec

  function getAudibleSecAt(x: number): number {
    return Math.round(clamp(x / width, 0, 1) * durationSec)
  }

  function handleRelease({ x }: { x: number }, isCompleted: boolean): void {
    if (isCompleted) seekToAudibleSec(getAudibleSecAt(x))
  }

  const drag = Gesture.Pan()
    .withTestId('scrubber-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setDraggedSec(getAudibleSecAt(x)))
    .onEnd(handleRelease)
    .onFinalize(() => setDraggedSec(null))
  const tap = Gesture.Tap().runOnJS(true).onEnd(handleRelease)

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          // role="slider" does not give the view iOS's adjustable trait.
          accessibilityRole="adjustable"
          aria-label={strings.player.position}
          aria-valuetext={strings.player.positionValue(
            formatSpokenDuration(elapsedSec),
            formatSpokenDuration(durationSec),
          )}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.target}
        >
          <ScrubberTrack
            timeline={timeline}
            elapsedSec={elapsedSec}
            isDragging={draggedSec !== null}
          />
        </View>
      </GestureDetector>
      <View style={styles.captions}>
        <Caption text={formatDuration(elapsedSec)} />
        {isBuffering && <Caption text={strings.player.buffering} />}
        <Caption text={`−${formatDuration(durationSec - elapsedSec)}`} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', height: sizes.touchTarget },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
})
