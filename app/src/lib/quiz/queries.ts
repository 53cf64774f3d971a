import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { QueryDefinition } from '@/lib/network/createQueryClient'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

import type { Quiz } from './types'

export const QUIZ_KEY_PREFIX = 'quiz'

export function defineQuizQuery({ api }: Runtime, quizId: string): QueryDefinition<Quiz> {
  return {
    queryKey: [QUIZ_KEY_PREFIX, quizId],
    queryFn: async () => (await api.get<Quiz>(`/quizzes/${encodeURIComponent(quizId)}`)).data,
    meta: { isPersisted: true },
  }
}

export function useQuizQuery(quizId: string): UseQueryResult<Quiz> {
  return useQuery(defineQuizQuery(useRuntime(), quizId))
}
