import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { SegmentedProgress } from '@/components/ui/SegmentedProgress'
import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { addAttempt } from '@/lib/quiz/attemptsStore'
import { useAttempt } from '@/lib/quiz/dailyAttempts'
import { getOutcomes } from '@/lib/quiz/rules'
import { buildScorecard } from '@/lib/quiz/scorecard'
import type { Attempt, Quiz } from '@/lib/quiz/types'
import { type ColorName, spacing } from '@/theme'

import { OUTCOME_STYLES } from './outcomeStyles'
import { QuestionView } from './QuestionView'
import { QuizTimer } from './QuizTimer'
import { ResultScreen } from './ResultScreen'

function getSegmentColors(quiz: Quiz, attempt: Attempt, questionIndex: number): ColorName[] {
  const outcomes = getOutcomes(quiz, attempt.answers)
  return quiz.questions.map((_, index) => {
    const outcome = outcomes[index]
    if (outcome) return OUTCOME_STYLES[outcome].tone
    return index === questionIndex ? 'primary' : 'divider'
  })
}

type Props = { quiz: Quiz; initialAttempt: Attempt; onPlayAgain: () => void }

/** Plays an attempt from its first unanswered question to its result. */
export function QuizRun({ quiz, initialAttempt, onPlayAgain }: Props): ReactElement {
  // Requested during play, so that the streak is ready when the result appears.
  const profile = useProfileQuery().data
  const attempt = useAttempt(initialAttempt.id) ?? initialAttempt
  const [questionIndex, setQuestionIndex] = useState(attempt.answers.length)
  const showNextQuestion = useCallback(() => setQuestionIndex(questionIndex + 1), [questionIndex])
  const question = quiz.questions[questionIndex]

  useEffect(() => addAttempt(initialAttempt), [initialAttempt])

  if (!question) {
    const scorecard = buildScorecard(quiz, attempt, profile)
    return <ResultScreen attempt={attempt} scorecard={scorecard} onPlayAgain={onPlayAgain} />
  }
  return (
    <Screen>
      <NavigationHeader
        backIcon="close"
        title={strings.quiz.question.position(questionIndex + 1, quiz.questions.length)}
      >
        <QuizTimer attemptId={attempt.id} />
      </NavigationHeader>
      <View style={styles.progress}>
        <SegmentedProgress segmentColors={getSegmentColors(quiz, attempt, questionIndex)} />
      </View>
      <QuestionView
        key={question.id}
        quiz={quiz}
        attempt={attempt}
        question={question}
        onNext={showNextQuestion}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
})
