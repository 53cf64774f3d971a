import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatAnsweringTime } from '@/lib/quiz/format'
import type { Scorecard } from '@/lib/quiz/scorecard'
import { spacing } from '@/theme'

import { OUTCOME_STYLES } from './outcomeStyles'
import { PracticeTag } from './PracticeTag'

const STAGGER_MS = 80

type Props = { scorecard: Scorecard; isAnimated?: boolean }

export function ScoreSummary({ scorecard, isAnimated = false }: Props): ReactElement {
  const { score, outcomes, durationMs, isPractice } = scorecard
  const voidCount = outcomes.filter((outcome) => outcome === 'void').length
  const labels = strings.quiz.result
  return (
    <View style={styles.summary}>
      {isPractice && <PracticeTag />}
      <View
        accessible
        role="heading"
        aria-label={labels.score(score, outcomes.length)}
        style={styles.fraction}
      >
        <Text variant="screenTitle" isScaleCapped style={styles.score}>
          {score}
        </Text>
        <Text variant="screenTitle" color="textSecondary" isScaleCapped>
          /{outcomes.length}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={outcomes.map((outcome) => strings.quiz.outcomes[outcome]).join(', ')}
        style={styles.outcomes}
      >
        {outcomes.map((outcome, index) => (
          <Animated.View
            key={index}
            entering={isAnimated ? ZoomIn.delay(index * STAGGER_MS) : undefined}
          >
            <Icon
              name={OUTCOME_STYLES[outcome].icon}
              size={32}
              color={OUTCOME_STYLES[outcome].tone}
            />
          </Animated.View>
        ))}
      </View>
      <Text color="textSecondary" isCentered>
        {labels.duration(formatAnsweringTime(durationMs))}
      </Text>
      {voidCount > 0 && (
        <Text variant="captionStrong" color="brand" isCentered>
          {labels.voidNote(voidCount)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  fraction: { flexDirection: 'row', alignItems: 'baseline' },
  score: { fontSize: 80, lineHeight: 92 },
  outcomes: { flexDirection: 'row', gap: spacing.xs },
})
