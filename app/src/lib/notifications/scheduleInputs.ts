import { shallow } from 'zustand/shallow'

import type { Edition } from '@/api/types'
import { defineEditionQuery } from '@/lib/editions/queries'
import { findStory } from '@/lib/editions/sections'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { isQuizPlayed, onPlayedQuizzesChange } from '@/lib/quiz/playedQuizzes'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Runtime } from '@/lib/runtime/types'
import { getIstDate, type IsoDate } from '@/lib/time/ist'
import type { Unsubscribe } from '@/services/types'

/** What decides the times and text of notifications. */
export type ScheduleInputs = {
  today: IsoDate
  reminderTime: string
  eveningTeaser: boolean
  hasPlayedToday: boolean
  /** Today's sharpest story, once today's edition is on the phone. */
  storyId: string | undefined
  headline: string | null
}

export function readScheduleInputs(runtime: Runtime): ScheduleInputs {
  const today = getIstDate(runtime.services.clock.getNow())
  const { reminderTime, eveningTeaser } = usePreferencesStore.getState()
  const edition = runtime.queryClient.getQueryData<Edition>(
    defineEditionQuery(runtime, today).queryKey,
  )
  const story = edition?.sharpestStoryId ? findStory(edition, edition.sharpestStoryId) : undefined
  return {
    today,
    reminderTime,
    eveningTeaser,
    hasPlayedToday: isQuizPlayed(runtime, today),
    storyId: story?.id,
    headline: story?.headline ?? null,
  }
}

export function onScheduleInputsChange(runtime: Runtime, listener: () => void): Unsubscribe {
  let previousInputs = readScheduleInputs(runtime)

  function notifyIfChanged(): void {
    const inputs = readScheduleInputs(runtime)
    if (shallow(inputs, previousInputs)) return
    previousInputs = inputs
    listener()
  }

  return combineUnsubscribes([
    usePreferencesStore.subscribe(notifyIfChanged),
    runtime.queryClient.getQueryCache().subscribe(notifyIfChanged),
    onPlayedQuizzesChange(runtime, notifyIfChanged),
  ])
}
