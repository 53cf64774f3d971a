import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ProgressCircle } from '@/components/ui/ProgressCircle'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatAnsweringTime } from '@/lib/quiz/format'
import { useElapsedSeconds } from '@/lib/quiz/stopwatch'
import { radii, sizes, useColors } from '@/theme'

const SOFT_LIMIT_SECONDS = 60
const MAX_DISPLAYED_OVERTIME_SECONDS = 99

/** Counts down to the soft limit and then up. The limit is not enforced. */
export function QuizTimer({ attemptId }: { attemptId: string }): ReactElement {
  const colors = useColors()
  const elapsedSeconds = useElapsedSeconds(attemptId)
  const remainingSeconds = SOFT_LIMIT_SECONDS - elapsedSeconds
  const isOvertime = remainingSeconds < 0
  const { overtime, secondsLeft } = strings.quiz.question
  return (
    <View
      accessible
      role="timer"
      aria-label={
        isOvertime
          ? overtime(formatAnsweringTime(elapsedSeconds * 1_000))
          : secondsLeft(remainingSeconds)
      }
      style={{ borderRadius: radii.pill, backgroundColor: colors.card }}
    >
      <ProgressCircle
        size={sizes.touchTarget}
        fraction={Math.max(remainingSeconds, 0) / SOFT_LIMIT_SECONDS}
      >
        {isOvertime ? (
          <Text variant="captionStrong" color="textSecondary" isTabular isScaleCapped>
            +{Math.min(-remainingSeconds, MAX_DISPLAYED_OVERTIME_SECONDS)}
          </Text>
        ) : (
          <Text variant="bodyStrong" isTabular isScaleCapped>
            {remainingSeconds}
          </Text>
        )}
      </ProgressCircle>
    </View>
  )
}
