import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn, FadeInRight } from 'react-native-reanimated'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { PressableScale } from '@/components/ui/PressableScale'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useAnnouncement } from '@/lib/accessibility/useAnnouncement'
import { useIsScreenReaderEnabled } from '@/lib/accessibility/useIsScreenReaderEnabled'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { getOptionOutcome, getOutcome, type Outcome } from '@/lib/quiz/rules'
import type { Attempt, Question, Quiz } from '@/lib/quiz/types'
import { useAnswerHandler } from '@/lib/quiz/useAnswerHandler'
import { useIsQuizOpen } from '@/lib/quiz/useIsQuizOpen'
import { durationsMs, spacing, type TextVariant } from '@/theme'

import { AnswerOption, getOptionLabel } from './AnswerOption'
import { PracticeTag } from './PracticeTag'
import { useScrollToOption } from './useScrollToOption'

const REVEAL_DURATIONS_MS: Record<Outcome, number> = { correct: 1_200, void: 1_200, wrong: 2_400 }
const MAX_LENGTH_AT_HEADLINE_SIZE = 70
const MIN_WIDTH_AT_TITLE_SIZE = 260

/** Reduces the question's size, so that its options stay on the screen where they can. */
function useQuestionVariant({ text }: Question): TextVariant {
  const isNarrow = useIsNarrow()
  const isTextEnlarged = useIsNarrow(MIN_WIDTH_AT_TITLE_SIZE)
  if (isTextEnlarged) return 'tileTitle'
  return isNarrow || text.length > MAX_LENGTH_AT_HEADLINE_SIZE ? 'sectionTitle' : 'headline'
}

/** A tap during the entrance was aimed at the previous screen, so it must not answer. */
function useIsEntering(): boolean {
  const [isEntering, setIsEntering] = useState(true)
  useEffect(() => {
    const timeout = setTimeout(() => setIsEntering(false), durationsMs.transition)
    return () => clearTimeout(timeout)
  }, [])
  return isEntering
}

type Props = { quiz: Quiz; attempt: Attempt; question: Question; onNext: () => void }

export function QuestionView({ quiz, attempt, question, onNext }: Props): ReactElement {
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const isOpen = useIsQuizOpen(attempt.date)
  const isEntering = useIsEntering()
  const questionVariant = useQuestionVariant(question)
  const chooseOption = useAnswerHandler(quiz, attempt, question)
  const answer = attempt.answers[quiz.questions.indexOf(question)]
  const outcome = answer === undefined ? null : getOutcome(question, answer)
  const { scrollViewProps, setOptionLayout } = useScrollToOption(
    outcome === 'wrong' ? question.correctIndex : answer,
  )
  const labels = strings.quiz.question

  useAnnouncement(question.text)

  useEffect(() => {
    if (!outcome || isScreenReaderEnabled) return
    const timeout = setTimeout(onNext, REVEAL_DURATIONS_MS[outcome])
    return () => clearTimeout(timeout)
  }, [isScreenReaderEnabled, onNext, outcome])

  return (
    <ScreenScrollView {...scrollViewProps}>
      <Animated.View entering={FadeInRight.duration(durationsMs.transition)} style={styles.content}>
        <View style={styles.overline}>
          <Text variant="label" color="brand">
            {strings.common.sectionTitles[question.sectionId]}
          </Text>
          {(attempt.isPractice || !isOpen) && <PracticeTag />}
        </View>
        <Text role="heading" variant={questionVariant} style={styles.question}>
          {question.text}
        </Text>
        {question.isVoid && <Banner icon="gift-outline" message={labels.voidNote} />}
        {question.options.map((text, index) => {
          const optionOutcome = getOptionOutcome(question, answer, index)
          return (
            <PressableScale
              key={index}
              aria-label={getOptionLabel(text, optionOutcome)}
              disabled={isEntering || outcome !== null}
              onPress={() => chooseOption(index)}
              onLayout={(event) => setOptionLayout(index, event.nativeEvent.layout)}
            >
              <AnswerOption text={text} index={index} outcome={optionOutcome} />
            </PressableScale>
          )
        })}
      </Animated.View>
      {outcome && isScreenReaderEnabled && (
        <Button
          label={attempt.status === 'playing' ? labels.next : labels.finish}
          onPress={onNext}
        />
      )}
      {outcome && (
        <Animated.View accessible entering={FadeIn} style={styles.source}>
          <Text variant="label" color="textSecondary">
            {labels.source}
          </Text>
          <Text color="textSecondary">{question.storyHeadline}</Text>
        </Animated.View>
      )}
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: spacing.xl,
  },
  question: { marginTop: -spacing.xs, marginBottom: spacing.md },
  source: { gap: spacing.xs, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
})
