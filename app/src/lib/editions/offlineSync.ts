/** Keeps the latest editions and their quizzes in storage, and nothing older. */
import { noop } from '@tanstack/react-query'

import type { EditionSummary } from '@/api/types'
import { refetchQuery } from '@/lib/network/refetchQuery'
import { defineQuizQuery, QUIZ_KEY_PREFIX } from '@/lib/quiz/queries'
import type { Runtime } from '@/lib/runtime/types'
import { setPersistedQueryData } from '@/lib/storage/setPersistedQueryData'

import {
  defineEditionQuery,
  defineLatestEditionIdQuery,
  defineRecentEditionsQuery,
  EDITION_KEY_PREFIX,
} from './queries'

// Revisions live in the query cache, so that one write stores them with the content they describe.
const REVISION_KEY_PREFIX = 'editionRevision'

async function fetchIfRevised(
  runtime: Runtime,
  { id, quizId, revision }: EditionSummary,
): Promise<void> {
  const { queryClient } = runtime
  const revisionKey = [REVISION_KEY_PREFIX, id]
  if (queryClient.getQueryData(revisionKey) === revision) return
  await refetchQuery(queryClient, defineEditionQuery(runtime, id))
  if (quizId !== null) await refetchQuery(queryClient, defineQuizQuery(runtime, quizId))
  setPersistedQueryData(queryClient, revisionKey, revision)
}

/** A query that a screen observes stays until a later sync. */
function removeOlderQueries({ queryClient }: Runtime, summaries: EditionSummary[]): void {
  const oldestId = summaries[summaries.length - 1]?.id ?? ''
  queryClient.removeQueries({
    predicate(query) {
      const [prefix, id] = query.queryKey
      if (query.getObserversCount() > 0 || query.state.fetchStatus !== 'idle') return false
      if (prefix === QUIZ_KEY_PREFIX) return !summaries.some(({ quizId }) => quizId === id)
      return (
        (prefix === EDITION_KEY_PREFIX || prefix === REVISION_KEY_PREFIX) && String(id) < oldestId
      )
    },
  })
}

/** Never rejects: the next sync fetches whatever this one missed. */
export async function syncRecentEditions(runtime: Runtime): Promise<void> {
  const { queryClient } = runtime
  // On a slow connection, nothing else competes with the request that draws Today.
  await queryClient.query(defineLatestEditionIdQuery(runtime)).catch(noop)
  const summaries = await refetchQuery(queryClient, defineRecentEditionsQuery(runtime)).catch(noop)
  if (!summaries) return
  await Promise.allSettled(summaries.map((summary) => fetchIfRevised(runtime, summary)))
  removeOlderQueries(runtime, summaries)
}
