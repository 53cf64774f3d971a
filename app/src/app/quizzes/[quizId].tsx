import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { QuizScreen } from '@/components/quiz/QuizScreen'

export default function QuizRoute(): ReactElement {
  const { quizId } = useLocalSearchParams<{ quizId: string }>()
  return <QuizScreen key={quizId} quizId={quizId} />
}
