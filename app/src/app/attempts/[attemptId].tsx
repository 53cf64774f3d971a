import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { ReviewScreen } from '@/components/quiz/ReviewScreen'

export default function AttemptRoute(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>()
  return <ReviewScreen attemptId={attemptId} />
}
